import type { Appearance } from "./appearance";
import type { Skin } from "./relief";
import { applyScales, applySmoothstep, hashPoint, mixColors, sampleNoise, toColor } from "./textures";

/** Returns a signed distance that is positive inside the markings. */
type Pattern = (along: number, across: number, radius: number) => number;

const WHITE = toColor(0xfbf8f2);
const HEAD_LENGTH = 95;
const SCALE_SIZES = { snake: 11, gecko: 7 };

function getBlotchDistance(along: number, across: number): number {
  const phase = along / 84 + 0.5 * sampleNoise(along / 150, across > 0 ? 3 : 9);
  const distance = Math.hypot(((phase % 1) - 0.5) * 1.55, Math.abs(across) - 0.72);
  return Math.min(0.58 - distance, (distance - 0.1) * 2);
}

function getSpotDistance(along: number, across: number, radius: number): number {
  const x = along / 21;
  const y = (across * radius) / 21 + hashPoint(Math.floor(x), 0) + 10;
  const size = 0.12 + 0.28 * hashPoint(Math.floor(x), Math.floor(y));
  return 1.5 * (size - Math.hypot((x % 1) - 0.5, (y % 1) - 0.5));
}

const PATTERNS: Record<Appearance["pattern"], Pattern> = {
  blotches: getBlotchDistance,
  piebald: getBlotchDistance,
  spots: getSpotDistance,
  stripe: (along, across) =>
    0.24 + 0.9 * applySmoothstep(0.55, 1, sampleNoise(along / 17, across > 0 ? 2 : 7)) - Math.abs(across),
  saddles: (along, across) => 0.5 - Math.hypot((((along / 72) % 1) - 0.5) * 1.55, across * 0.66),
};

/** Returns the skin of a morph. Each `seed` distorts the markings differently. */
export function createSkin({ body, pattern, ...colors }: Appearance, seed: number): Skin {
  const [groundColor, patternColor] = [colors.groundColor, colors.patternColor].map(toColor);
  const outlineColor = mixColors(
    patternColor,
    pattern === "saddles" || pattern === "spots" ? [0, 0, 0] : WHITE,
    0.45,
  );
  return (along, across, radius) => {
    const lateral = across * radius;
    const distortion = 0.24 * (sampleNoise(along / 16 + seed * 31, lateral / 16) - 0.5);
    const headClearance =
      pattern === "spots" ? 0 : applySmoothstep(HEAD_LENGTH + 30, HEAD_LENGTH - 30, along);
    const distance = PATTERNS[pattern](along + 500 * (seed + 1), across, radius) + distortion - headClearance;
    const blushedColor = mixColors(groundColor, patternColor, 0.2 * sampleNoise(along / 38, lateral / 30));
    const markingColor = mixColors(outlineColor, patternColor, applySmoothstep(0.03, 0.12, distance));
    const color = mixColors(blushedColor, markingColor, applySmoothstep(-0.03, 0.03, distance));
    const whiteness =
      pattern === "piebald" ? applySmoothstep(0.1, 0.07, Math.sin(along / 120 + 0.6) + distortion) : 0;
    return applyScales(mixColors(color, WHITE, whiteness), along, lateral, SCALE_SIZES[body]);
  };
}
