import * as logger from "firebase-functions/logger";

import { findStream } from "../live/references";
import type { ServerPorts } from "../ports";
import { assembleReplay } from "./composition/assembleReplay";
import { composeSegment, getSegmentDirectory } from "./composition/composeSegment";
import { isFfmpegInstalled } from "./composition/ffmpeg";
import type { ReplayTimeline } from "./composition/timeline";
import type { RecordingStore } from "./recordingStore";
import { markReplayFailed, readTimeline, updateReplay } from "./replayDocument";
import { enqueueReplayTasks, MAX_TASK_ATTEMPTS, type ReplayTask } from "./replayQueue";

async function runSegmentTask(
  store: RecordingStore,
  timeline: ReplayTimeline,
  segmentIndex: number,
): Promise<void> {
  const { streamId } = timeline;
  await composeSegment(store, timeline, segmentIndex);
  const stored = await updateReplay(streamId, ({ replay }) => {
    if (replay?.state !== "preparing") return undefined;
    const composedSegmentIndexes = [...new Set([...replay.composedSegmentIndexes, segmentIndex])];
    return { replay: { ...replay, composedSegmentIndexes, updatedAt: Date.now() } };
  });
  if (stored?.state === "preparing" && stored.composedSegmentIndexes.length === stored.segmentCount) {
    await enqueueReplayTasks([{ type: "assemble", streamId }]);
  }
}

async function runAssembleTask(store: RecordingStore, timeline: ReplayTimeline): Promise<void> {
  const { streamId, durationMs } = timeline;
  const { replayUrl, posterUrl } = await assembleReplay(store, timeline);
  await updateReplay(streamId, ({ replay }) =>
    replay?.state === "preparing"
      ? { replayUrl, replay: { state: "ready", durationMs, posterUrl, updatedAt: Date.now() } }
      : undefined,
  );
}

/** Also removes what this task stored after another one finished the replay, or after the host deleted it. */
async function removeUnneededFiles(store: RecordingStore, streamId: string): Promise<void> {
  const stream = await findStream(streamId);
  if (!stream || stream.replay?.state === "deleting") return store.removePath(streamId);
  if (stream.replay?.state !== "ready") return;
  const recordingPaths = (await store.listRecordings(streamId)).map(({ path }) => path);
  await Promise.all([getSegmentDirectory(streamId), ...recordingPaths].map((path) => store.removePath(path)));
}

/** Runs `task`, which may be repeated or late. It throws to request another attempt. */
export async function runReplayTask(
  { recordingStore: store }: ServerPorts,
  task: ReplayTask,
  retryCount: number,
): Promise<void> {
  if (!store) return markReplayFailed(task.streamId, "unavailable");
  try {
    const stream = await findStream(task.streamId);
    if (stream?.replay?.state === "preparing") {
      const timeline = await readTimeline(stream);
      if (task.type === "segment") await runSegmentTask(store, timeline, task.segmentIndex);
      else await runAssembleTask(store, timeline);
    }
  } catch (error) {
    const failure = (await isFfmpegInstalled()) ? "compositionFailed" : "unavailable";
    if (failure === "compositionFailed" && retryCount + 1 < MAX_TASK_ATTEMPTS) throw error;
    logger.error(`The replay of streamId=${task.streamId} failed with failure=${failure}`, error);
    await markReplayFailed(task.streamId, failure);
  }
  await removeUnneededFiles(store, task.streamId);
}
