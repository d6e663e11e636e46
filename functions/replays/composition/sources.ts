import { randomUUID } from "node:crypto";
import path from "node:path";

import * as logger from "firebase-functions/logger";

import type { Recording, RecordingStore } from "../recordingStore";
import { MediaError, runFfmpeg, runFfprobe, toArguments } from "./ffmpeg";
import { hasOverlap, type Interval, type ReplayTimeline } from "./timeline";

/** A longer gap between two packets means that the camera was off or the device was gone. */
const MAX_PACKET_GAP_MS = 2000;
const LAST_PACKET_DURATION_MS = 200;
/** Each download ends in an ffprobe process, so their number bounds the memory. A full stage takes one turn. */
const MAX_CONCURRENT_DOWNLOADS = 4;

export type TrackKind = "audio" | "video";

/** A recording that has been downloaded into the working directory. */
export interface Source {
  fileName: string;
  userId: string;
  /** The position of the file's timestamp 0 in the stream. */
  offsetMs: number;
  /** Where in the stream each track really has packets. */
  coverage: Record<TrackKind, Interval[]>;
}

/** Returns the output of `operation`, or an empty string when it fails because `fileName` is damaged. */
async function readUnlessDamaged(fileName: string, operation: Promise<string>): Promise<string> {
  try {
    return await operation;
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    logger.warn(`Leaving the damaged recording ${fileName} out of the replay: ${error.message}`);
    return "";
  }
}

function getCoverage(packetList: string, kind: TrackKind, offsetMs: number): Interval[] {
  const matches = [...packetList.matchAll(new RegExp(`^${kind},(-?[\\d.]+)`, "gm"))];
  const packetTimes = matches.map((match) => offsetMs + Math.round(Number(match[1]) * 1000));
  const intervals: Interval[] = [];
  for (const timeMs of packetTimes.sort((first, second) => first - second)) {
    const current = intervals.at(-1);
    if (current && timeMs - current.endMs <= MAX_PACKET_GAP_MS) current.endMs = timeMs;
    else intervals.push({ startMs: timeMs, endMs: timeMs });
  }
  return intervals.map(({ startMs, endMs }) => ({ startMs, endMs: endMs + LAST_PACKET_DURATION_MS }));
}

/** Downloads and probes `recording`. An unreadable one has no coverage. */
async function downloadSource(
  store: RecordingStore,
  recording: Recording,
  offsetMs: number,
  directory: string,
): Promise<Source> {
  const fileName = `recording-${randomUUID()}`;
  await store.downloadFile(recording.path, path.join(directory, fileName));
  // A file that was cut off states no duration, so its packets are listed instead.
  const probeArguments = toArguments({
    show_entries: "packet=codec_type,pts_time",
    of: "csv=p=0",
    i: fileName,
  });
  const packetList = await readUnlessDamaged(recording.path, runFfprobe(directory, probeArguments));
  const coverage = {
    audio: getCoverage(packetList, "audio", offsetMs),
    video: getCoverage(packetList, "video", offsetMs),
  };
  return { fileName, userId: recording.userId, offsetMs, coverage };
}

/** Downloads the recordings that overlap `segment`, oldest first. */
export async function downloadSources(
  store: RecordingStore,
  { streamId, startedAt }: Pick<ReplayTimeline, "streamId" | "startedAt">,
  segment: Interval,
  directory: string,
): Promise<Source[]> {
  const recordings = (await store.listRecordings(streamId))
    .filter((file) =>
      hasOverlap(segment, { startMs: file.startedAt - startedAt, endMs: file.endedAt - startedAt }),
    )
    .sort((first, second) => first.startedAt - second.startedAt);
  const sources: Source[] = [];
  while (sources.length < recordings.length) {
    const downloads = recordings
      .slice(sources.length, sources.length + MAX_CONCURRENT_DOWNLOADS)
      .map((recording) => downloadSource(store, recording, recording.startedAt - startedAt, directory));
    sources.push(...(await Promise.all(downloads)));
  }
  return sources;
}

/** Keeps the inputs' own timestamps for `getTimeShift`, and carries on past frames that do not decode. */
export const SOURCE_GLOBAL_ARGUMENTS = ["-copyts", "-max_error_rate", "1"];

/** Returns the arguments that read `source` from the last keyframe before the stream position `startMs`. */
export function getInputArguments({ fileName, offsetMs }: Source, startMs: number): string[] {
  const seekSeconds = (startMs - offsetMs) / 1000;
  const seekArguments = ["-noaccurate_seek", ...toArguments({ seek_timestamp: 1, ss: seekSeconds })];
  const inputArguments = toArguments({
    // By default ffmpeg rebuilds the filter graph, and loses its position, when a camera changes its frame size.
    "reinit_filter:v": 0,
    // A local file needs no reader thread, whose hand-over of each packet slows the audio mix.
    thread_queue_size: 0,
    i: fileName,
  });
  return [...(seekSeconds > 0 ? seekArguments : []), ...inputArguments];
}

/** Returns the `setpts` expression that moves the stream position `startMs` to timestamp 0. */
export function getTimeShift({ offsetMs }: Source, startMs: number): string {
  return `PTS+(${(offsetMs - startMs) / 1000})/TB`;
}

async function canDecode(
  directory: string,
  source: Source,
  kind: TrackKind,
  startMs: number,
): Promise<boolean> {
  const checksums = runFfmpeg(directory, [
    ...SOURCE_GLOBAL_ARGUMENTS,
    ...getInputArguments(source, startMs),
    ...toArguments({ map: kind === "audio" ? "0:a" : "0:v", frames: 1, f: "framecrc" }),
    "-",
  ]);
  return /^0,/m.test(await readUnlessDamaged(source.fileName, checksums));
}

interface DecodeRequest {
  directory: string;
  sources: Source[];
  kind: TrackKind;
  startMs: number;
}

/** Runs `render`. If ffmpeg fails and some of the sources do not decode, runs it again without those. */
export async function renderWithoutDamagedSources(
  { directory, sources, kind, startMs }: DecodeRequest,
  render: (sources: Source[]) => Promise<void>,
): Promise<void> {
  try {
    await render(sources);
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    const results = await Promise.all(sources.map((source) => canDecode(directory, source, kind, startMs)));
    if (results.every(Boolean)) throw error;
    await render(sources.filter((_, index) => results[index]));
  }
}
