export type Color = [red: number, green: number, blue: number];

export function toColor(hex: number): Color {
  return [hex >> 16, (hex >> 8) & 0xff, hex & 0xff];
}

function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function mixColors(from: Color, to: Color, ratio: number): Color {
  return [
    interpolate(from[0], to[0], ratio),
    interpolate(from[1], to[1], ratio),
    interpolate(from[2], to[2], ratio),
  ];
}

/** Maps `value` to 0 at `start` and 1 at `end`, with a smooth ramp between them. */
export function applySmoothstep(start: number, end: number, value: number): number {
  const ratio = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return ratio * ratio * (3 - 2 * ratio);
}

/** Returns a repeatable pseudo-random number from 0 to 1 for a grid point. */
export function hashPoint(column: number, row: number): number {
  const mixed = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1);
  const scrambled = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return (Math.imul(scrambled ^ (scrambled >>> 13), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

/** Returns smooth value noise from 0 to 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const ratioX = applySmoothstep(0, 1, x - column);
  return interpolate(
    interpolate(hashPoint(column, row), hashPoint(column + 1, row), ratioX),
    interpolate(hashPoint(column, row + 1), hashPoint(column + 1, row + 1), ratioX),
    applySmoothstep(0, 1, y - row),
  );
}

/** Darkens the edges of a diamond lattice, which reads as scales of `size` pixels. */
export function applyScales(color: Color, x: number, y: number, size: number): Color {
  const centrality = Math.abs(Math.sin(((x + y) * Math.PI) / size) * Math.sin(((x - y) * Math.PI) / size));
  return mixColors([0, 0, 0], color, 0.86 + 0.14 * applySmoothstep(0, 0.45, centrality));
}
