import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { findStageAt, getStageTiles } from "@hatchport/domain";
import type { ReplayUrls } from "@hatchport/functions/replays/composition/assembleReplay";
import { FRAME_DURATION_MS } from "@hatchport/functions/replays/composition/format";
import { beforeAll, describe, expect, test } from "vitest";

import {
  BLUE,
  composeReplay,
  createClip,
  createDirectoryStore,
  createHistoryEntry,
  GREEN,
  RED,
  YELLOW,
  type Person,
} from "../../support/replays/clips";
import { decodeReplay, listTracks, type DecodedReplay } from "../../support/replays/decodedReplay";

const DURATION_MS = 9000;
const HISTORY = [
  createHistoryEntry(0, "grid", [RED]),
  createHistoryEntry(1000, "grid", [RED, GREEN]),
  createHistoryEntry(2200, "grid", [RED, GREEN, BLUE]),
  createHistoryEntry(3400, "grid", [RED, GREEN, BLUE, YELLOW]),
  createHistoryEntry(5000, "thirds", [RED, GREEN, BLUE, YELLOW]),
  createHistoryEntry(7000, "thirds", [RED, BLUE, YELLOW]),
];

/** Each clip runs longer than its person is on stage, so only the history can keep them out. */
const CLIPS = [
  { person: RED, startMs: -310, pulseTimesMs: [490, 8490] },
  { person: GREEN, startMs: 530, pulseTimesMs: [1530, 6330] },
  { person: BLUE, startMs: 1470, pulseTimesMs: [2670, 7470] },
  { person: YELLOW, startMs: 2910, pulseTimesMs: [4310, 5510] },
];

const FRAME_TIMES = Array.from(
  { length: DURATION_MS / FRAME_DURATION_MS },
  (_, index) => index * FRAME_DURATION_MS,
);

let urls: ReplayUrls;
let replay: DecodedReplay;

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "composition-"));
  const recordings = await Promise.all(
    CLIPS.map(({ person, ...timing }) =>
      createClip(directory, person, { ...timing, endMs: DURATION_MS + 500 }),
    ),
  );
  urls = await composeReplay(createDirectoryStore(directory, recordings), {
    streamId: "stream",
    startedAt: 0,
    durationMs: DURATION_MS,
    segmentDurationMs: 4000,
    history: HISTORY,
  });
  replay = await decodeReplay(urls.replayUrl);
  return () => rm(directory, { recursive: true });
});

function listTimesOnStage({ userId }: Person) {
  return FRAME_TIMES.filter((timeMs) => findStageAt(HISTORY, timeMs)!.stageUserIds.includes(userId));
}

test("the replay is 720x1280 H.264 with AAC", async () => {
  expect(await listTracks(urls.replayUrl)).toMatchObject([
    { codec_name: "h264", width: 720, height: 1280, pix_fmt: "yuv420p" },
    { codec_name: "aac" },
  ]);
});

test("the replay is as long as the stream", () => {
  expect(replay.videoDurationMs).toBe(DURATION_MS);
});

test.each([4000, 8000])("the sound has no gap where two segments meet at %i ms", (timeMs) => {
  expect(replay.getToneLevel(timeMs, RED.toneHz)).toBeGreaterThan(0.09);
});

test("the poster shows the full stage", async () => {
  const poster = await decodeReplay(urls.posterUrl);
  expect(CLIPS.map(({ person }) => poster.countCorners(0, person))).toEqual([4, 4, 4, 4]);
});

describe.each(CLIPS)("$person.userId", ({ person, pulseTimesMs }) => {
  test("has four corners in every frame on stage", () => {
    expect(listTimesOnStage(person).filter((timeMs) => replay.countCorners(timeMs, person) < 4)).toEqual([]);
  });

  test("is visible on stage and at no other time", () => {
    expect(FRAME_TIMES.filter((timeMs) => replay.isVisible(timeMs, person))).toEqual(
      listTimesOnStage(person),
    );
  });

  test("is audible on stage and at no other time", () => {
    const audibleTimes = FRAME_TIMES.filter((timeMs) =>
      replay.isAudible(timeMs + FRAME_DURATION_MS / 2, person),
    );
    expect(audibleTimes).toEqual(listTimesOnStage(person));
  });

  test("is fitted whole and centred in the live stage's tile", () => {
    for (const { offsetMs, layout, stageUserIds } of HISTORY) {
      const tile = getStageTiles(layout, stageUserIds.length)[stageUserIds.indexOf(person.userId)];
      if (!tile) continue;
      const scale = Math.min((tile.width * 720) / person.width, (tile.height * 1280) / person.height);
      const box = replay.findColor(offsetMs, person.color)!;
      const errors = [
        box.width - scale * person.width,
        box.height - scale * person.height,
        box.x + box.width / 2 - (tile.x + tile.width / 2) * 720,
        box.y + box.height / 2 - (tile.y + tile.height / 2) * 1280,
      ];
      expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(10);
    }
  });

  test.each(pulseTimesMs)("has sound within 100 ms of the picture at %i ms", (pulseTimeMs) => {
    const searchTimes = Array.from({ length: 140 }, (_, index) => pulseTimeMs - 350 + 5 * index);
    const flashTimeMs = searchTimes.find((timeMs) => replay.findColor(timeMs, [255, 255, 255]))!;
    const beepTimeMs = searchTimes.find((timeMs) => replay.getToneLevel(timeMs, person.toneHz) > 0.2)!;
    expect(Math.abs(flashTimeMs - beepTimeMs)).toBeLessThan(100);
    expect(Math.abs(flashTimeMs - pulseTimeMs)).toBeLessThan(100);
  });
});
