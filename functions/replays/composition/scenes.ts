import { isDeepStrictEqual } from "node:util";

import { findStageAt, getStageTiles, type StageTile, type StreamHistoryEntry } from "@hatchport/domain";

import { alignToFrame, FRAME_HEIGHT, FRAME_WIDTH } from "./format";
import type { Source } from "./sources";
import type { Interval } from "./timeline";

/** A tile in pixels. Without a `source` it shows a name card. */
export interface SceneTile extends StageTile {
  name: string;
  source?: Source;
}

/** An interval in which neither the stage nor the file behind any tile changes. */
export interface Scene extends Interval {
  tiles: SceneTile[];
}

const EMPTY_STAGE_TILE: SceneTile = { x: 0, y: 0, width: FRAME_WIDTH, height: FRAME_HEIGHT, name: "" };

/** Rounds each edge to an even pixel, as 4:2:0 video requires, so that neighbours leave no gap. */
function toPixelTile(tile: StageTile): StageTile {
  const toPixels = (fraction: number, size: number): number => 2 * Math.round((fraction * size) / 2);
  const x = toPixels(tile.x, FRAME_WIDTH);
  const y = toPixels(tile.y, FRAME_HEIGHT);
  const width = toPixels(tile.x + tile.width, FRAME_WIDTH) - x;
  const height = toPixels(tile.y + tile.height, FRAME_HEIGHT) - y;
  return { x, y, width, height };
}

function getTilesAt(history: StreamHistoryEntry[], sources: Source[], timeMs: number): SceneTile[] {
  const stage = findStageAt(history, timeMs);
  if (!stage?.stageUserIds.length) return [EMPTY_STAGE_TILE];
  const activeSources = sources.filter(({ coverage }) =>
    coverage.video.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs),
  );
  const tiles = getStageTiles(stage.layout, stage.stageUserIds.length);
  return stage.stageUserIds.map((userId, index) => ({
    ...toPixelTile(tiles[index]),
    name: stage.names[userId] ?? "",
    source: activeSources.findLast((source) => source.userId === userId),
  }));
}

/** Splits `segment` into scenes that start on a frame. `sources` is ordered oldest first. */
export function planScenes(history: StreamHistoryEntry[], sources: Source[], segment: Interval): Scene[] {
  const videoEdges = sources.flatMap(({ coverage }) =>
    coverage.video.flatMap(({ startMs, endMs }) => [startMs, endMs]),
  );
  const changeTimes = [...history.map(({ offsetMs }) => offsetMs), ...videoEdges]
    .map(alignToFrame)
    .filter((timeMs) => segment.startMs < timeMs && timeMs < segment.endMs)
    .sort((first, second) => first - second);

  const scenes: Scene[] = [];
  for (const startMs of [segment.startMs, ...changeTimes]) {
    const tiles = getTilesAt(history, sources, startMs);
    const previous = scenes.at(-1);
    if (isDeepStrictEqual(previous?.tiles, tiles)) continue;
    if (previous) previous.endMs = startMs;
    scenes.push({ startMs, endMs: segment.endMs, tiles });
  }
  return scenes;
}
