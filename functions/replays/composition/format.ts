import { toArguments } from "./ffmpeg";

export const FRAME_WIDTH = 720;
export const FRAME_HEIGHT = 1280;
export const FRAME_RATE = 25;
export const FRAME_DURATION_MS = 1000 / FRAME_RATE;
export const SAMPLE_RATE = 48_000;

/** The colours of the app's dark stage, as RRGGBB. */
export const COLORS = { stage: "14100F", tile: "2B2422", disc: "C8391B", text: "FFFFFF" };

/** Scenes are joined without encoding them again, so every setting that reaches the H.264 headers is fixed. */
export const VIDEO_ENCODER_ARGUMENTS = toArguments({
  "c:v": "libx264",
  preset: "veryfast",
  crf: 25,
  maxrate: "1000k",
  bufsize: "2000k",
  g: 2 * FRAME_RATE,
  pix_fmt: "yuv420p",
  color_range: "tv",
  colorspace: "smpte170m",
  color_primaries: "bt709",
  color_trc: "bt709",
  "x264-params": "stitchable=1",
});

export const AUDIO_ENCODER_ARGUMENTS = toArguments({ "c:a": "aac", aac_coder: "fast", "b:a": "96k" });

/** Returns the time of the first frame at or after `timeMs`. */
export function alignToFrame(timeMs: number): number {
  return Math.ceil(timeMs / FRAME_DURATION_MS) * FRAME_DURATION_MS;
}
