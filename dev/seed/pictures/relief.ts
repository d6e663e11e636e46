import { toColor, type Color } from "./textures";

export const WIDTH = 800;
export const HEIGHT = 640;

const SPHERE_SPACING = 2;

export type Joint = [x: number, y: number, elevation: number, radius: number];

/** Returns the colour `along` pixels from the start of a tube, at `across` from -1 to 1 between its flanks. */
export type Skin = (along: number, across: number, radius: number) => Color;

/** Evaluates the Catmull-Rom spline through `joints` between joint `index` and the next. */
function interpolateJoint(joints: Joint[], index: number, ratio: number): Joint {
  const [from, to] = [joints[index], joints[index + 1]];
  const [before, after] = [joints[index - 1] ?? from, joints[index + 2] ?? to];
  return from.map((start, axis) => {
    const [startSlope, endSlope] = [(to[axis] - before[axis]) / 2, (after[axis] - start) / 2];
    const span = to[axis] - start;
    const curvature = 3 * span - 2 * startSlope - endSlope + ratio * (startSlope + endSlope - 2 * span);
    return start + ratio * (startSlope + ratio * curvature);
  }) as Joint;
}

/** A height map, seen from above, in which each pixel records the tube surface that is on top. */
export class Relief {
  readonly heights = new Float32Array(WIDTH * HEIGHT);
  readonly normalsX = new Float32Array(WIDTH * HEIGHT);
  readonly normalsY = new Float32Array(WIDTH * HEIGHT);
  private readonly sphereIndexes = new Int32Array(WIDTH * HEIGHT);
  private readonly spheres: { skin: Skin; along: number; angle: number; radius: number }[] = [];

  /** Sweeps a sphere along a smooth curve through `joints`. */
  drawTube(joints: Joint[], skin: Skin): void {
    let previous = joints[0];
    let along = 0;
    joints.slice(1).forEach(([endX, endY], index) => {
      const stepCount = Math.ceil(Math.hypot(endX - previous[0], endY - previous[1]) / SPHERE_SPACING);
      for (let step = 1; step <= stepCount; step++) {
        const joint = interpolateJoint(joints, index, step / stepCount);
        const [deltaX, deltaY] = [joint[0] - previous[0], joint[1] - previous[1]];
        along += Math.hypot(deltaX, deltaY);
        this.spheres.push({ skin, along, angle: Math.atan2(deltaY, deltaX), radius: joint[3] });
        this.drawSphere(joint);
        previous = joint;
      }
    });
  }

  drawEye([x, y, elevation, radius]: Joint, hexColor: number): void {
    const skin: Skin = (along, across) =>
      toColor(Math.hypot(along / radius + 0.2, across + 0.35) < 0.24 ? 0xffffff : hexColor);
    this.spheres.push({ skin, along: 0, angle: 0, radius });
    this.drawSphere([x, y, elevation, radius]);
  }

  getSkinColor(pixelIndex: number): Color {
    const { skin, along, angle, radius } = this.spheres[this.sphereIndexes[pixelIndex]];
    const [normalX, normalY] = [this.normalsX[pixelIndex], this.normalsY[pixelIndex]];
    const forward = normalX * Math.cos(angle) + normalY * Math.sin(angle);
    return skin(along + forward * radius, normalY * Math.cos(angle) - normalX * Math.sin(angle), radius);
  }

  private drawSphere([centerX, centerY, elevation, radius]: Joint): void {
    for (let y = Math.ceil(centerY - radius); y < centerY + radius; y++) {
      const halfWidthSquared = radius * radius - (y - centerY) * (y - centerY);
      const halfWidth = Math.sqrt(halfWidthSquared);
      for (let x = Math.ceil(centerX - halfWidth); x < centerX + halfWidth; x++) {
        const pixelIndex = y * WIDTH + x;
        const height = elevation + Math.sqrt(halfWidthSquared - (x - centerX) * (x - centerX));
        if (!(height > this.heights[pixelIndex])) continue;
        this.heights[pixelIndex] = height;
        this.normalsX[pixelIndex] = (x - centerX) / radius;
        this.normalsY[pixelIndex] = (y - centerY) / radius;
        this.sphereIndexes[pixelIndex] = this.spheres.length - 1;
      }
    }
  }
}

/** Moves a joint from the animal's own coordinates to the picture, where the animal is turned by `angle`. */
export function transformJoint([x, y, ...size]: Joint, angle: number, isMirrored: boolean): Joint {
  const rotatedX = x * Math.cos(angle) - y * Math.sin(angle);
  const rotatedY = x * Math.sin(angle) + y * Math.cos(angle);
  return [WIDTH / 2 + (isMirrored ? -rotatedX : rotatedX), HEIGHT / 2 + rotatedY, ...size];
}
