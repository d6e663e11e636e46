import { HEIGHT, WIDTH, type Relief } from "./relief";
import { hashPoint, type Color } from "./textures";

const LIGHT = { x: -0.36, y: -0.48, z: 0.8 };
const BLUR_RADIUS = 9;
/** The distance, as a difference of pixel indexes, by which shadows fall down and to the right. */
const SHADOW_OFFSET = 10 * WIDTH + 7;

/** Returns the moving average of `values` over elements that are `stride` apart. */
function blurAlongAxis(values: Float32Array, stride: number): Float32Array {
  const blurred = new Float32Array(values.length);
  const reach = BLUR_RADIUS * stride;
  for (let index = reach; index < values.length; index++) {
    const entering = index + reach < values.length ? values[index + reach] : 0;
    blurred[index] = blurred[index - stride] + (entering - values[index - reach]) / (2 * BLUR_RADIUS);
  }
  return blurred;
}

/** Lights `relief` on a studio backdrop and returns its RGB bytes. */
export function renderPixels(relief: Relief, backdrop: Color): Uint8Array {
  const blurredHeights = [1, WIDTH, 1, WIDTH].reduce(blurAlongAxis, relief.heights);
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const height = relief.heights[index];
    const occlusion = Math.max(0, blurredHeights[Math.max(0, index - SHADOW_OFFSET)] - height);
    let brightness = 1 - (0.55 * occlusion) / (occlusion + 16);
    let highlight = 0;
    if (height > 0) {
      const [normalX, normalY] = [relief.normalsX[index], relief.normalsY[index]];
      const normalZ = Math.sqrt(Math.max(0, 1 - normalX * normalX - normalY * normalY));
      const incidence = Math.max(0, normalX * LIGHT.x + normalY * LIGHT.y + normalZ * LIGHT.z);
      brightness *= 0.56 + 0.48 * incidence;
      highlight = 26 * incidence ** 30;
    } else {
      const offsetX = (index % WIDTH) / WIDTH - 0.42;
      const offsetY = index / WIDTH / HEIGHT - 0.38;
      brightness *= 1.02 - 0.26 * (offsetX * offsetX + offsetY * offsetY) + 0.012 * hashPoint(index, 1);
    }
    const color = height > 0 ? relief.getSkinColor(index) : backdrop;
    for (let channel = 0; channel < 3; channel++)
      pixels[index * 3 + channel] = color[channel] * brightness + highlight;
  }
  return new Uint8Array(pixels.buffer);
}
