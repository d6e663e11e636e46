import { execFile } from "node:child_process";
import { promisify } from "node:util";

import type { Appearance } from "./appearance";
import { buildGecko, buildSnake } from "./bodies";
import { renderPixels } from "./lighting";
import { HEIGHT, Relief, transformJoint, WIDTH, type Joint } from "./relief";
import { createSkin } from "./skins";
import { hashPoint, toColor } from "./textures";

export type { Appearance };

const BACKDROP_COLORS = [0xcfe0d2, 0xf3dfcb, 0xcadbe8, 0xeed5d2, 0xdcd6e8, 0xe4e4cc, 0xbfdcd9];
const DEFAULT_EYE_COLOR = 0x17110d;

async function encodeJpeg(pixels: Uint8Array): Promise<Uint8Array> {
  const options = `-v error -f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -i - -vf gblur=sigma=0.6 -q:v 3 -f mjpeg -`;
  const encoding = promisify(execFile)("ffmpeg", options.split(" "), { encoding: "buffer" });
  encoding.child.stdin?.end(pixels);
  return (await encoding).stdout;
}

/** Draws a JPEG of an animal. `seed` selects its pose, markings and backdrop. */
export function drawAnimal(appearance: Appearance, seed: number): Promise<Uint8Array> {
  const { body, pattern, eyeColor = DEFAULT_EYE_COLOR } = appearance;
  const { tubes, eyes } = body === "gecko" ? buildGecko() : buildSnake(pattern === "saddles" ? 40 : 52);
  const angle = 0.7 * hashPoint(seed, 5) - 0.15;
  const toPicture = (joint: Joint): Joint => transformJoint(joint, angle, seed % 2 === 1);
  const skin = createSkin(appearance, seed);
  const relief = new Relief();
  for (const joints of tubes) relief.drawTube(joints.map(toPicture), skin);
  for (const eye of eyes) relief.drawEye(toPicture(eye), eyeColor);
  return encodeJpeg(renderPixels(relief, toColor(BACKDROP_COLORS[seed % BACKDROP_COLORS.length])));
}
