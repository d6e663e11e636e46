import { mkdtemp, readFile, rm, stat, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createConcatInput, runFfmpeg } from "@hatchport/functions/replays/composition/ffmpeg";
import type { Recording } from "@hatchport/functions/replays/recordingStore";
import { beforeEach, expect, test } from "vitest";

import {
  BLUE,
  composeReplay,
  createClip,
  createDirectoryStore,
  createHistoryEntry,
  GREEN,
  type Rgb,
} from "../../support/replays/clips";
import { decodeReplay, type DecodedReplay } from "../../support/replays/decodedReplay";

const DURATION_MS = 2000;
const LATE_TIME_MS = 1900;
const NAME_CARD_DISC: Rgb = [0xc8, 0x39, 0x1b];

let directory: string;
let hostClip: Recording;
let guestClip: Recording;
let guestFile: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "damaged-"));
  [hostClip, guestClip] = await Promise.all(
    [BLUE, GREEN].map((person) => createClip(directory, person, { startMs: 0, endMs: DURATION_MS })),
  );
  guestFile = path.join(directory, guestClip.path);
  return () => rm(directory, { recursive: true });
});

async function composeWithGuest(guestRecordings: Recording[], guestName = "Guest") {
  const entry = createHistoryEntry(0, "grid", [BLUE, GREEN]);
  const { replayUrl } = await composeReplay(createDirectoryStore(directory, [hostClip, ...guestRecordings]), {
    streamId: "stream",
    startedAt: 0,
    durationMs: DURATION_MS,
    segmentDurationMs: DURATION_MS,
    history: [{ ...entry, names: { ...entry.names, [GREEN.userId]: guestName } }],
  });
  return decodeReplay(replayUrl);
}

function expectHostBesideNameCard(replay: DecodedReplay) {
  expect(replay.videoDurationMs).toBe(DURATION_MS);
  expect(replay.countCorners(LATE_TIME_MS, BLUE)).toBe(4);
  expect(replay.isAudible(LATE_TIME_MS, BLUE)).toBe(true);
  expect(replay.findColor(LATE_TIME_MS, NAME_CARD_DISC)!.y).toBeGreaterThan(640);
}

test("a guest who was never recorded gets a name card", async () => {
  expectHostBesideNameCard(await composeWithGuest([]));
});

test("a guest with sound but no video is heard behind a name card", async () => {
  await runFfmpeg(directory, ["-i", guestClip.path, "-vn", "-c", "copy", "sound.webm"]);
  const replay = await composeWithGuest([{ ...guestClip, path: "sound.webm" }]);
  expectHostBesideNameCard(replay);
  expect(replay.isAudible(LATE_TIME_MS, GREEN)).toBe(true);
});

test.each(["", "not a video"])("a recording with the content %j becomes a name card", async (content) => {
  await writeFile(guestFile, content);
  expectHostBesideNameCard(await composeWithGuest([guestClip]));
});

test("a recording whose frames do not decode becomes a name card and keeps its sound", async () => {
  const vp8StartCode = "\x9d\x01\x2a";
  await writeFile(
    guestFile,
    (await readFile(guestFile, "latin1")).replaceAll(vp8StartCode, "\0\0\0"),
    "latin1",
  );
  const replay = await composeWithGuest([guestClip]);
  expectHostBesideNameCard(replay);
  expect(replay.isAudible(LATE_TIME_MS, GREEN)).toBe(true);
});

test("a recording that is cut off plays up to the cut", async () => {
  await truncate(guestFile, Math.floor((await stat(guestFile)).size / 2));
  const replay = await composeWithGuest([guestClip]);
  expect(replay.countCorners(400, GREEN)).toBe(4);
  expectHostBesideNameCard(replay);
});

test("a picture that turns from landscape to portrait stays whole", async () => {
  const turned = { ...GREEN, width: GREEN.height, height: GREEN.width };
  const clips = await Promise.all([
    createClip(directory, GREEN, { startMs: 0, endMs: 1000 }),
    createClip(directory, turned, { startMs: 1000, endMs: DURATION_MS }),
  ]);
  const input = await createConcatInput(
    directory,
    clips.map((clip) => clip.path),
  );
  await runFfmpeg(directory, [...input, "-c", "copy", "turned.webm"]);

  const replay = await composeWithGuest([{ ...guestClip, path: "turned.webm" }]);

  expect(replay.findColor(400, GREEN.color)).toMatchObject({ width: 720 });
  expect(replay.findColor(LATE_TIME_MS, GREEN.color)).toMatchObject({
    width: expect.closeTo(360, -1.5),
    height: 640,
  });
  expect(replay.countCorners(LATE_TIME_MS, GREEN)).toBe(4);
});

test("subtitle and filter syntax in a name is drawn as text", async () => {
  const replay = await composeWithGuest([], "{\\alpha&HFF&}':[0:v];%{n},山田");
  expect(replay.findColor(0, [255, 255, 255])!.width).toBeGreaterThan(300);
});

test("a failed download fails the segment instead of dropping the recording", async () => {
  await expect(composeWithGuest([{ ...guestClip, path: "missing.webm" }])).rejects.toThrow("ENOENT");
});
