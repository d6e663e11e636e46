import {
  decodeDocument,
  MAX_REPLAY_DURATION_MS,
  type ReplayFailure,
  type ReplayInfo,
  type Stream,
  type StreamHistoryEntry,
} from "@hatchport/domain";

import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { getStreamRef } from "../live/references";
import { alignToFrame } from "./composition/format";
import { MAX_SEGMENT_DURATION_MS, type ReplayTimeline } from "./composition/timeline";

type ReplayChanges = Pick<Stream, "replay" | "replayUrl">;

/** Applies `getChanges` in a transaction. Returns the replay as now stored, or undefined for a deleted stream. */
export function updateReplay(
  streamId: string,
  getChanges: (stream: Stream) => ReplayChanges | undefined,
): Promise<ReplayInfo | undefined> {
  return getDatabase().runTransaction(async (transaction) => {
    const stream = decodeSnapshot<Stream>(await transaction.get(getStreamRef(streamId)));
    const changes = stream && getChanges(stream);
    if (changes) transaction.update(getStreamRef(streamId), encodeDocument(changes));
    return (changes ?? stream)?.replay;
  });
}

export async function markReplayFailed(streamId: string, failure: ReplayFailure): Promise<void> {
  await updateReplay(streamId, ({ replay }) =>
    replay?.state === "preparing"
      ? { replay: { state: "failed", failure, updatedAt: Date.now() } }
      : undefined,
  );
}

/** Divides the stream into equal segments: as many as its replay states, or else the fewest that are short enough. */
export async function readTimeline({
  id,
  startedAt = 0,
  endedAt = 0,
  replay,
}: Stream): Promise<ReplayTimeline> {
  const history = await getStreamRef(id).collection("history").orderBy("offsetMs").get();
  const durationMs = alignToFrame(Math.min(Math.max(1, endedAt - startedAt), MAX_REPLAY_DURATION_MS));
  const segmentCount =
    replay?.state === "preparing" ? replay.segmentCount : Math.ceil(durationMs / MAX_SEGMENT_DURATION_MS);
  return {
    streamId: id,
    startedAt,
    durationMs,
    segmentDurationMs: alignToFrame(durationMs / segmentCount),
    history: history.docs.map((snapshot) => decodeDocument<StreamHistoryEntry>(snapshot)),
  };
}
