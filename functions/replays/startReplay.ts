import { getCurrentReplay, type PreparingReplay, type Stream } from "@hatchport/domain";

import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { findStream } from "../live/references";
import type { ServerPorts } from "../ports";
import { getSegments } from "./composition/timeline";
import { markReplayFailed, readTimeline, updateReplay } from "./replayDocument";
import { enqueueReplayTasks, type ReplayTask } from "./replayQueue";

const REPLAY_RETRY_LIMIT: RateLimit = { name: "replayRetry", maxPerHour: 10 };

function listRemainingTasks(streamId: string, replay: PreparingReplay): ReplayTask[] {
  const segmentTasks = Array.from({ length: replay.segmentCount }, (_, segmentIndex) => segmentIndex)
    .filter((segmentIndex) => !replay.composedSegmentIndexes.includes(segmentIndex))
    .map((segmentIndex): ReplayTask => ({ type: "segment", streamId, segmentIndex }));
  return segmentTasks.length > 0 ? segmentTasks : [{ type: "assemble", streamId }];
}

/** Starts from the first segment if `shouldRestart`, and otherwise resumes a replay that is being prepared. */
async function prepareReplay(
  { recordingStore }: ServerPorts,
  stream: Stream,
  shouldRestart: (current: Stream) => boolean,
): Promise<void> {
  const segmentCount = getSegments(await readTimeline(stream)).length;
  const replay = await updateReplay(stream.id, (current) =>
    shouldRestart(current)
      ? { replay: { state: "preparing", segmentCount, composedSegmentIndexes: [], updatedAt: Date.now() } }
      : undefined,
  );
  if (replay?.state !== "preparing") return;
  if (!recordingStore) return markReplayFailed(stream.id, "unavailable");
  const recordings = await recordingStore.listRecordings(stream.id);
  if (recordings.length === 0) return markReplayFailed(stream.id, "notRecorded");
  await enqueueReplayTasks(listRemainingTasks(stream.id, replay));
}

/** Starts composing the replay of an ended stream. It is safe to call again. */
export async function startReplay(ports: ServerPorts, streamId: string): Promise<void> {
  const stream = await findStream(streamId);
  if (stream?.state === "ended") await prepareReplay(ports, stream, ({ replay }) => !replay);
}

/** Composes a failed replay again. */
export async function retryReplay(ports: ServerPorts, stream: Stream): Promise<void> {
  const hasFailed = ({ replay }: Stream): boolean =>
    replay !== undefined && getCurrentReplay(replay, Date.now()).state === "failed";
  if (!hasFailed(stream)) return;
  await enforceRateLimit(stream.hostId, REPLAY_RETRY_LIMIT);
  try {
    await prepareReplay(ports, stream, hasFailed);
  } catch (error) {
    await markReplayFailed(stream.id, "compositionFailed");
    throw error;
  }
}
