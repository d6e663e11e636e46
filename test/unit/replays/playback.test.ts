import {
  formatPlaybackTime,
  getCaptionsAt,
  getReplayChapters,
  type Caption,
  type PinnedItem,
} from "@hatchport/domain";
import { describe, expect, test } from "vitest";

import { createHistoryEntry, RED } from "../../support/replays/clips";

test.each([
  [0, "0:00"],
  [59_999, "0:59"],
  [605_000, "10:05"],
  [10_807_000, "3:00:07"],
])("formats %i ms as %s", (timeMs, expected) => {
  expect(formatPlaybackTime(timeMs)).toBe(expected);
});

test("a chapter starts at each new pin and at no other change", () => {
  const history = [null, "python", "python", "gecko", null, "gecko"].map((itemId, index) => ({
    ...createHistoryEntry(index * 1000, "grid", [RED]),
    pinnedItem: itemId ? ({ itemId } as PinnedItem) : null,
  }));
  expect(getReplayChapters(history).map(({ startMs }) => startMs)).toEqual([1000, 3000, 5000]);
});

describe("getCaptionsAt", () => {
  const captions = [
    { text: "first", speakerId: "host", offsetMs: 1000, durationMs: 1000 },
    { text: "second", speakerId: "host", offsetMs: 3000, durationMs: 1000 },
    { text: "reply", speakerId: "guest", offsetMs: 4000, durationMs: 1000 },
  ] as Caption[];

  test.each([
    ["nothing before the speech", 999, []],
    ["a caption from its offset", 1000, ["first"]],
    ["only a speaker's latest caption", 3000, ["second"]],
    ["two speakers together", 4000, ["second", "reply"]],
    ["nothing after a pause", 8000, []],
  ])("shows %s", (_name, positionMs, expected) => {
    expect(getCaptionsAt(captions, positionMs).map(({ text }) => text)).toEqual(expected);
  });
});
