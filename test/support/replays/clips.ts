import { copyFile, mkdir, rm } from "node:fs/promises";
import path from "node:path";

import type { StageLayout, StreamHistoryEntry } from "@hatchport/domain";
import { assembleReplay } from "@hatchport/functions/replays/composition/assembleReplay";
import { composeSegment } from "@hatchport/functions/replays/composition/composeSegment";
import { runFfmpeg, toArguments } from "@hatchport/functions/replays/composition/ffmpeg";
import { getSegments, type ReplayTimeline } from "@hatchport/functions/replays/composition/timeline";
import type { Recording, RecordingStore } from "@hatchport/functions/replays/recordingStore";

export type Rgb = [number, number, number];

export interface Person {
  userId: string;
  color: Rgb;
  /** The colour of the square in each corner of the picture. */
  cornerColor: Rgb;
  toneHz: number;
  width: number;
  height: number;
}

// prettier-ignore
export const [RED, GREEN, BLUE, YELLOW]: Person[] = [
  { userId: "red", color: [220, 0, 0], cornerColor: [0, 220, 220], toneHz: 400, width: 180, height: 320 },
  { userId: "green", color: [0, 200, 0], cornerColor: [220, 0, 220], toneHz: 900, width: 320, height: 180 },
  { userId: "blue", color: [0, 0, 220], cornerColor: [250, 130, 130], toneHz: 1500, width: 240, height: 320 },
  { userId: "yellow", color: [220, 220, 0], cornerColor: [130, 130, 250], toneHz: 2300, width: 320, height: 240 },
];

/** The side of a corner mark, as a fraction of the picture's side. */
export const CORNER_FRACTION = 0.2;
export const PULSE_DURATION_MS = 200;

export const RECORDING_ENCODER_ARGUMENTS = toArguments({
  "c:v": "libvpx",
  threads: 1,
  deadline: "realtime",
  "cpu-used": 8,
  "b:v": "600k",
  g: 45,
  "c:a": "libopus",
  // Like a recording, a live WebM file has neither an index nor a duration.
  live: 1,
  f: "webm",
});

interface ClipTiming {
  startMs: number;
  endMs: number;
  /** When, in the stream, the centre of the picture turns white and the tone becomes three times as loud. */
  pulseTimesMs?: number[];
}

function toHex(color: Rgb) {
  return `0x${Buffer.from(color).toString("hex")}`;
}

/** Encodes a recording of `person` into `directory`, for a stream with `startedAt` 0. */
export async function createClip(
  directory: string,
  person: Person,
  { startMs, endMs, pulseTimesMs = [] }: ClipTiming,
): Promise<Recording> {
  const toSeconds = (timeMs: number) => (timeMs - startMs) / 1000;
  const pulses = pulseTimesMs.map(
    (timeMs) => `between(t,${toSeconds(timeMs)},${toSeconds(timeMs + PULSE_DURATION_MS)})`,
  );
  const isPulse = ["0", ...pulses].join("+");
  const markSize = `w=iw*${CORNER_FRACTION}:h=ih*${CORNER_FRACTION}:t=fill`;
  const picture = [
    `color=${toHex(person.color)}:size=${person.width}x${person.height}:rate=15`,
    ...["x=0:y=0", "x=iw-w:y=0", "x=0:y=ih-h", "x=iw-w:y=ih-h"].map(
      (position) => `drawbox=${position}:${markSize}:color=${toHex(person.cornerColor)}`,
    ),
    `drawbox=x=(iw-w)/2:y=(ih-h)/2:${markSize}:color=white:enable='${isPulse}'`,
  ].join(",");
  const sound = `aevalsrc='0.1*(1+2*(${isPulse}))*sin(2*PI*${person.toneHz}*t)':s=48000`;
  const fileName = `${person.userId}-${startMs}.webm`;
  await runFfmpeg(directory, [
    ...toArguments({ filter_complex: `${picture};${sound}`, t: toSeconds(endMs) }),
    ...RECORDING_ENCODER_ARGUMENTS,
    fileName,
  ]);
  return { path: fileName, userId: person.userId, startedAt: startMs, endedAt: endMs };
}

export function createHistoryEntry(
  offsetMs: number,
  layout: StageLayout,
  people: Person[],
): StreamHistoryEntry {
  const stageUserIds = people.map(({ userId }) => userId);
  const names = Object.fromEntries(stageUserIds.map((userId) => [userId, userId]));
  return { at: offsetMs, offsetMs, layout, stageUserIds, names, pinnedItem: null };
}

/** A store whose paths are relative to `directory`. */
export function createDirectoryStore(directory: string, recordings: Recording[]): RecordingStore {
  return {
    listRecordings: async () => recordings,
    downloadFile: (storePath, localFile) => copyFile(path.join(directory, storePath), localFile),
    async uploadFile(localFile, storePath) {
      const destination = path.join(directory, storePath);
      await mkdir(path.dirname(destination), { recursive: true });
      await copyFile(localFile, destination);
      return destination;
    },
    removePath: (storePath) => rm(path.join(directory, storePath), { recursive: true, force: true }),
  };
}

/** Runs every composition step in turn, as the task functions would. */
export async function composeReplay(store: RecordingStore, timeline: ReplayTimeline) {
  for (const index of getSegments(timeline).keys()) await composeSegment(store, timeline, index);
  return assembleReplay(store, timeline);
}
