import { writeFile } from "node:fs/promises";
import path from "node:path";

import { createConcatInput, MediaError, runFfmpeg, toArguments } from "./ffmpeg";
import { COLORS, FRAME_DURATION_MS, FRAME_RATE, VIDEO_ENCODER_ARGUMENTS } from "./format";
import { createNameCardScript } from "./nameCard";
import type { Scene, SceneTile } from "./scenes";
import {
  getInputArguments,
  getTimeShift,
  renderWithoutDamagedSources,
  SOURCE_GLOBAL_ARGUMENTS,
  type Source,
} from "./sources";

/** `eval=frame` fits the picture again when its size changes, as when a phone is turned. */
function getPictureFilters({ width, height }: SceneTile): string[] {
  return [
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2:eval=frame`,
    "format=yuv420p",
    `pad=${width}:${height}:-1:-1:color=0x${COLORS.tile}:eval=frame`,
    `fps=${FRAME_RATE}:start_time=0`,
  ];
}

async function createNameCardFilters(
  directory: string,
  tile: SceneTile,
  tileIndex: number,
): Promise<string[]> {
  const scriptName = `card-${tileIndex}.ass`;
  await writeFile(path.join(directory, scriptName), createNameCardScript(tile));
  return [
    `color=0x${COLORS.tile}:size=${tile.width}x${tile.height}:rate=${FRAME_RATE}`,
    "trim=end_frame=1",
    `drawbox=color=0x${COLORS.stage}:thickness=2`,
    `ass=${scriptName}`,
  ];
}

function getStackFilter(tiles: SceneTile[]): string {
  const labels = tiles.map((_, index) => `[tile${index}]`).join("");
  const layout = tiles.map(({ x, y }) => `${x}_${y}`).join("|");
  return labels + (tiles.length > 1 ? `xstack=inputs=${tiles.length}:layout=${layout}` : "null");
}

/** Encodes `scene`. A tile whose source is not among `sources` becomes a name card. */
async function encodeScene(
  directory: string,
  scene: Scene,
  sources: Source[],
  outputName: string,
): Promise<void> {
  const frameCount = (scene.endMs - scene.startMs) / FRAME_DURATION_MS;
  const tileChains = await Promise.all(
    scene.tiles.map(async (tile, tileIndex) => {
      const inputIndex = sources.findIndex((source) => source === tile.source);
      const filters =
        inputIndex >= 0
          ? [
              `[${inputIndex}:v]setpts=${getTimeShift(sources[inputIndex], scene.startMs)}`,
              ...getPictureFilters(tile),
            ]
          : await createNameCardFilters(directory, tile, tileIndex);
      // The padding is finite because ffmpeg never exits when it pads an input without frames indefinitely.
      return `${filters.join(",")},setsar=1,tpad=stop=${frameCount}:stop_mode=clone[tile${tileIndex}]`;
    }),
  );
  const progress = await runFfmpeg(directory, [
    ...SOURCE_GLOBAL_ARGUMENTS,
    ...sources.flatMap((source) => getInputArguments(source, scene.startMs)),
    ...toArguments({
      filter_complex: [...tileChains, getStackFilter(scene.tiles)].join(";"),
      "frames:v": frameCount,
      progress: "pipe:1",
    }),
    "-an",
    ...VIDEO_ENCODER_ARGUMENTS,
    outputName,
  ]);
  // A short scene would move all later video ahead of its sound.
  if (!progress.includes(`frame=${frameCount}\n`)) {
    throw new MediaError(`${outputName} does not have frameCount=${frameCount}`);
  }
}

/** Encodes `scenes` in turn, and returns the name of the MP4 file in `directory` that holds them all. */
export async function renderVideo(directory: string, scenes: Scene[]): Promise<string> {
  const sceneNames = scenes.map((_, index) => `scene-${index}.mp4`);
  for (const [index, scene] of scenes.entries()) {
    const sources = scene.tiles.flatMap(({ source }) => source ?? []);
    await renderWithoutDamagedSources(
      { directory, sources, kind: "video", startMs: scene.startMs },
      (readable) => encodeScene(directory, scene, readable, sceneNames[index]),
    );
  }
  if (scenes.length === 1) return sceneNames[0];
  await runFfmpeg(directory, [
    ...(await createConcatInput(directory, sceneNames)),
    "-c",
    "copy",
    "scenes.mp4",
  ]);
  return "scenes.mp4";
}
