import * as z from "zod";

export const stageLayoutSchema = z.enum(["thirds", "grid"]);

export type StageLayout = z.infer<typeof stageLayoutSchema>;

/** A rectangle in fractions (0 to 1) of the portrait frame's width and height. */
export interface StageTile {
  x: number;
  y: number;
  width: number;
  height: number;
}

function splitRow(y: number, height: number, tileCount: number): StageTile[] {
  const width = 1 / tileCount;
  return Array.from({ length: tileCount }, (_, index) => ({ x: index * width, y, width, height }));
}

/** Returns one tile for each of `count` people, host first. The live stage and the replay both use it. */
export function getStageTiles(layout: StageLayout, count: number): StageTile[] {
  if (count <= 1) return splitRow(0, 1, count);
  if (layout === "thirds") return [...splitRow(0, 2 / 3, 1), ...splitRow(2 / 3, 1 / 3, count - 1)];
  return [...splitRow(0, 1 / 2, Math.ceil(count / 2)), ...splitRow(1 / 2, 1 / 2, Math.floor(count / 2))];
}
