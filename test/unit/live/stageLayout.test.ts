import { getStageTiles, type StageLayout } from "@hatchport/domain";
import { describe, expect, test } from "vitest";

/** Returns each tile as [x, y, width, height] in a 600 by 900 frame. */
function getPixelTiles(layout: StageLayout, count: number) {
  return getStageTiles(layout, count).map(({ x, y, width, height }) =>
    [x * 600, y * 900, width * 600, height * 900].map(Math.round),
  );
}

describe("getStageTiles", () => {
  test.each(["thirds", "grid"] as const)("%s: a lone host fills the frame", (layout) => {
    expect(getPixelTiles(layout, 1)).toEqual([[0, 0, 600, 900]]);
  });

  // prettier-ignore
  test.each([
    [2, [[0, 600, 600, 300]]],
    [3, [[0, 600, 300, 300], [300, 600, 300, 300]]],
    [4, [[0, 600, 200, 300], [200, 600, 200, 300], [400, 600, 200, 300]]],
  ])("thirds of %i: the guests share the bottom third", (count, guestTiles) => {
    expect(getPixelTiles("thirds", count)).toEqual([[0, 0, 600, 600], ...guestTiles]);
  });

  // prettier-ignore
  test.each([
    ["two are stacked", [[0, 0, 600, 450], [0, 450, 600, 450]]],
    ["three are two over one", [[0, 0, 300, 450], [300, 0, 300, 450], [0, 450, 600, 450]]],
    ["four are two by two", [[0, 0, 300, 450], [300, 0, 300, 450], [0, 450, 300, 450], [300, 450, 300, 450]]],
  ])("grid: %s", (_description, tiles) => {
    expect(getPixelTiles("grid", tiles.length)).toEqual(tiles);
  });
});
