import { readFile } from "node:fs/promises";
import path from "node:path";

import type { StageTile } from "@hatchport/domain";
import {
  runFfmpeg,
  runFfprobe,
  runInTemporaryDirectory,
  toArguments,
} from "@hatchport/functions/replays/composition/ffmpeg";
import {
  FRAME_DURATION_MS,
  FRAME_HEIGHT,
  FRAME_WIDTH,
} from "@hatchport/functions/replays/composition/format";

import { CORNER_FRACTION, type Person, type Rgb } from "./clips";

const SCALE = 4;
const WIDTH = FRAME_WIDTH / SCALE;
const HEIGHT = FRAME_HEIGHT / SCALE;
const FRAME_BYTES = WIDTH * HEIGHT * 3;
const SAMPLES_PER_MS = 8;
const TONE_WINDOW_MS = 20;
const COLOR_TOLERANCE = 35;
/** Fewer matching pixels than this are compression artefacts at the edges of other colours. */
const MIN_PIXEL_COUNT = 30;

export type DecodedReplay = Awaited<ReturnType<typeof decodeReplay>>;

export async function listTracks(file: string): Promise<Record<string, unknown>[]> {
  return JSON.parse(await runFfprobe(path.dirname(file), ["-show_streams", "-of", "json", file])).streams;
}

function decodeTrack(file: string, outputOptions: Record<string, string | number>) {
  return runInTemporaryDirectory(async (directory) => {
    await runFfmpeg(directory, [...toArguments({ i: file, ...outputOptions }), "track"]);
    return readFile(path.join(directory, "track"));
  });
}

/** Decodes a replay or its poster, and returns functions that measure it at a time in the stream. */
export async function decodeReplay(file: string) {
  const hasSound = (await listTracks(file)).some((track) => track.codec_type === "audio");
  const [frames, sound] = await Promise.all([
    decodeTrack(file, { vf: `scale=${WIDTH}:${HEIGHT}:flags=neighbor`, pix_fmt: "rgb24", f: "rawvideo" }),
    hasSound ? decodeTrack(file, { ar: SAMPLES_PER_MS * 1000, ac: 1, f: "f32le" }) : Buffer.alloc(0),
  ]);

  function hasColor(timeMs: number, x: number, y: number, color: Rgb) {
    const offset = Math.floor(timeMs / FRAME_DURATION_MS) * FRAME_BYTES + (y * WIDTH + x) * 3;
    return (
      Math.abs(frames[offset] - color[0]) < COLOR_TOLERANCE &&
      Math.abs(frames[offset + 1] - color[1]) < COLOR_TOLERANCE &&
      Math.abs(frames[offset + 2] - color[2]) < COLOR_TOLERANCE
    );
  }

  /** Returns the bounding box of `color`, in pixels of the replay. */
  function findColor(timeMs: number, color: Rgb): StageTile | undefined {
    let [left, top, right, bottom, pixelCount] = [WIDTH, HEIGHT, 0, 0, 0];
    for (let y = 0; y < HEIGHT; y++) {
      for (let x = 0; x < WIDTH; x++) {
        if (!hasColor(timeMs, x, y, color)) continue;
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = y + 1;
        pixelCount++;
      }
    }
    if (pixelCount < MIN_PIXEL_COUNT) return undefined;
    return { x: left * SCALE, y: top * SCALE, width: (right - left) * SCALE, height: (bottom - top) * SCALE };
  }

  function countCorners(timeMs: number, { color, cornerColor }: Person) {
    const box = findColor(timeMs, color);
    if (!box) return 0;
    const centers = [CORNER_FRACTION / 2, 1 - CORNER_FRACTION / 2];
    const columns = centers.map((fraction) => Math.floor((box.x + fraction * box.width) / SCALE));
    const rows = centers.map((fraction) => Math.floor((box.y + fraction * box.height) / SCALE));
    return columns.flatMap((x) => rows.filter((y) => hasColor(timeMs, x, y, cornerColor))).length;
  }

  /** Returns the amplitude of one frequency in a short window around `timeMs`. */
  function getToneLevel(timeMs: number, toneHz: number) {
    const sampleCount = TONE_WINDOW_MS * SAMPLES_PER_MS;
    const firstIndex = timeMs * SAMPLES_PER_MS - sampleCount / 2;
    let [real, imaginary] = [0, 0];
    for (let index = firstIndex; index < firstIndex + sampleCount; index++) {
      const angle = (2 * Math.PI * toneHz * index) / (SAMPLES_PER_MS * 1000);
      real += sound.readFloatLE(index * 4) * Math.cos(angle);
      imaginary += sound.readFloatLE(index * 4) * Math.sin(angle);
    }
    return (2 * Math.hypot(real, imaginary)) / sampleCount;
  }

  return {
    videoDurationMs: (frames.length / FRAME_BYTES) * FRAME_DURATION_MS,
    findColor,
    countCorners,
    getToneLevel,
    isVisible: (timeMs: number, person: Person) => findColor(timeMs, person.color) !== undefined,
    isAudible: (timeMs: number, person: Person) => getToneLevel(timeMs, person.toneHz) > 0.04,
  };
}
