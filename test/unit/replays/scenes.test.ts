import type { StageLayout } from "@hatchport/domain";
import {
  FRAME_DURATION_MS,
  FRAME_HEIGHT,
  FRAME_WIDTH,
} from "@hatchport/functions/replays/composition/format";
import { planScenes, type Scene } from "@hatchport/functions/replays/composition/scenes";
import fc from "fast-check";
import { expect, test } from "vitest";

import { BLUE, createHistoryEntry, GREEN, RED, YELLOW } from "../../support/replays/clips";

const SEGMENT = { startMs: 4000, endMs: 8000 };

const historyArbitrary = fc
  .array(
    fc.tuple(
      fc.nat(10_000),
      fc.constantFrom<StageLayout>("grid", "thirds"),
      fc.subarray([RED, GREEN, BLUE, YELLOW]),
    ),
  )
  .map((changes) =>
    changes
      .map((change) => createHistoryEntry(...change))
      .sort((first, second) => first.offsetMs - second.offsetMs),
  );

function assertForAnyHistory(assertion: (scenes: Scene[]) => void) {
  fc.assert(
    fc.property(historyArbitrary, (history) => assertion(planScenes(history, [], SEGMENT))),
    { seed: 6 },
  );
}

test("scenes cover their segment without a gap or an overlap", () => {
  assertForAnyHistory((scenes) => {
    expect([...scenes.map(({ startMs }) => startMs), SEGMENT.endMs]).toEqual([
      SEGMENT.startMs,
      ...scenes.map(({ endMs }) => endMs),
    ]);
  });
});

test("a scene is a positive whole number of frames", () => {
  assertForAnyHistory((scenes) => {
    const frameCounts = scenes.map(({ startMs, endMs }) => (endMs - startMs) / FRAME_DURATION_MS);
    expect(frameCounts.filter((count) => count < 1 || !Number.isInteger(count))).toEqual([]);
  });
});

test("a scene's tiles fill the frame", () => {
  assertForAnyHistory((scenes) => {
    for (const { tiles } of scenes) {
      expect(tiles.reduce((area, { width, height }) => area + width * height, 0)).toBe(
        FRAME_WIDTH * FRAME_HEIGHT,
      );
    }
  });
});
