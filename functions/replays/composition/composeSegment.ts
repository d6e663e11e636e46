import path from "node:path";

import type { RecordingStore } from "../recordingStore";
import { runInTemporaryDirectory } from "./ffmpeg";
import { renderAudio } from "./renderAudio";
import { renderVideo } from "./renderVideo";
import { planScenes } from "./scenes";
import { downloadSources, type TrackKind } from "./sources";
import { getSegments, getStagePeriods, type ReplayTimeline } from "./timeline";

export function getSegmentDirectory(streamId: string): string {
  return `${streamId}/segments`;
}

export function getSegmentPath(streamId: string, segmentIndex: number, kind: TrackKind): string {
  return `${getSegmentDirectory(streamId)}/${segmentIndex}.${kind === "video" ? "mp4" : "flac"}`;
}

/** Composes the picture and the sound of one segment into `store`. Running it again replaces both files. */
export function composeSegment(
  store: RecordingStore,
  timeline: ReplayTimeline,
  segmentIndex: number,
): Promise<void> {
  const segment = getSegments(timeline)[segmentIndex];
  return runInTemporaryDirectory(async (directory) => {
    const sources = await downloadSources(store, timeline, segment, directory);
    // In turn: a concurrent mix would add to the encoder's peak memory once it outlasts the encoder's start-up.
    const audioName = await renderAudio(directory, sources, getStagePeriods(timeline), segment);
    const videoName = await renderVideo(directory, planScenes(timeline.history, sources, segment));
    await Promise.all([
      store.uploadFile(
        path.join(directory, videoName),
        getSegmentPath(timeline.streamId, segmentIndex, "video"),
      ),
      store.uploadFile(
        path.join(directory, audioName),
        getSegmentPath(timeline.streamId, segmentIndex, "audio"),
      ),
    ]);
  });
}
