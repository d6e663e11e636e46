import { writeFile } from "node:fs/promises";
import path from "node:path";

import type { InventoryItem } from "@hatchport/domain";
import {
  runFfmpeg,
  runInTemporaryDirectory,
  toArguments,
} from "@hatchport/functions/replays/composition/ffmpeg";

import { createDevServerMediaStore } from "../media/serverMediaStore";
import { getRecordingPath } from "../recordings/recordingFiles";
import { createDevRecordingStore } from "../recordings/recordingStore";

/** Repeats one picture at 15 frames a second, swaying like a hand-held camera. */
const CAMERA_FILTERS = [
  "scale=560:448:out_range=tv,format=yuv420p",
  "loop=loop=-1:size=1,setpts=N/15/TB",
  "crop=468:416:x='46+40*sin(t/2)':y='16+14*sin(t/1.3)'",
].join(",");

/** Stores a silent recording in which the owner of `item` films its cover photo. */
export function recordPhoto(
  streamId: string,
  item: InventoryItem,
  startedAt: number,
  durationMs: number,
): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const photo = await createDevServerMediaStore().read(item.photos[0]);
    await writeFile(path.join(directory, "photo.jpg"), photo!.bytes);
    await runFfmpeg(directory, [
      ...toArguments({ framerate: 15, i: "photo.jpg", vf: CAMERA_FILTERS, t: durationMs / 1000 }),
      // The threads of libvpx spin while they wait, which takes minutes on a busy machine.
      ...toArguments({ "c:v": "libvpx", threads: 1, deadline: "realtime", "cpu-used": 8, "b:v": "600k" }),
      "recording.webm",
    ]);
    const storePath = getRecordingPath(streamId, item.ownerId, startedAt);
    await createDevRecordingStore().uploadFile(path.join(directory, "recording.webm"), storePath);
  });
}
