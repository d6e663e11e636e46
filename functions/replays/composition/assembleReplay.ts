import path from "node:path";

import type { RecordingStore } from "../recordingStore";
import { getSegmentPath } from "./composeSegment";
import { createConcatInput, runFfmpeg, runInTemporaryDirectory, toArguments } from "./ffmpeg";
import { AUDIO_ENCODER_ARGUMENTS, FRAME_DURATION_MS } from "./format";
import type { TrackKind } from "./sources";
import { getPosterTimeMs, getSegments, type ReplayTimeline } from "./timeline";

const REPLAY_NAME = "replay.mp4";
const POSTER_NAME = "poster.jpg";

export interface ReplayUrls {
  replayUrl: string;
  posterUrl: string;
}

async function downloadSegments(
  store: RecordingStore,
  timeline: ReplayTimeline,
  kind: TrackKind,
  directory: string,
): Promise<string[]> {
  const storePaths = getSegments(timeline).map((_, index) => getSegmentPath(timeline.streamId, index, kind));
  for (const storePath of storePaths) {
    await store.downloadFile(storePath, path.join(directory, path.basename(storePath)));
  }
  return storePaths.map((storePath) => path.basename(storePath));
}

async function joinSegments(directory: string, videoNames: string[], audioNames: string[]): Promise<void> {
  await runFfmpeg(directory, [
    ...(await createConcatInput(directory, videoNames)),
    ...(await createConcatInput(directory, audioNames)),
    ...toArguments({ "c:v": "copy", af: "asetpts=N/SR/TB", movflags: "+faststart" }),
    ...AUDIO_ENCODER_ARGUMENTS,
    REPLAY_NAME,
  ]);
}

async function extractPoster(
  directory: string,
  timeline: ReplayTimeline,
  videoNames: string[],
): Promise<void> {
  const timeMs = Math.floor(getPosterTimeMs(timeline) / FRAME_DURATION_MS) * FRAME_DURATION_MS;
  const posterArguments = toArguments({
    ss: (timeMs % timeline.segmentDurationMs) / 1000,
    i: videoNames[Math.floor(timeMs / timeline.segmentDurationMs)],
    "frames:v": 1,
    vf: "scale=iw/2:ih/2",
    "q:v": 4,
  });
  await runFfmpeg(directory, [...posterArguments, POSTER_NAME]);
}

/** Joins the composed segments into one H.264/AAC file, and stores it with its poster. */
export function assembleReplay(store: RecordingStore, timeline: ReplayTimeline): Promise<ReplayUrls> {
  return runInTemporaryDirectory(async (directory) => {
    const videoNames = await downloadSegments(store, timeline, "video", directory);
    const audioNames = await downloadSegments(store, timeline, "audio", directory);
    await Promise.all([
      joinSegments(directory, videoNames, audioNames),
      extractPoster(directory, timeline, videoNames),
    ]);
    const [replayUrl, posterUrl] = await Promise.all(
      [REPLAY_NAME, POSTER_NAME].map((name) =>
        store.uploadFile(path.join(directory, name), `${timeline.streamId}/${name}`),
      ),
    );
    return { replayUrl, posterUrl };
  });
}
