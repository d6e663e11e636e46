import type { Joint } from "./relief";

/** An animal seen from above, around the origin. */
export interface Body {
  tubes: Joint[][];
  eyes: Joint[];
}

const COIL_JOINT_COUNT = 30;

/** A coiled snake whose head rests on its body. */
export function buildSnake(girth: number): Body {
  // prettier-ignore
  const headAndNeck: Joint[] = [
    [150, 0, 72, 23], [120, 0, 70, 33], [84, 0, 66, 41], [34, 2, 54, 28], [-22, 12, 36, 31], [-66, -2, 22, girth * 0.72],
  ];
  const coil = Array.from({ length: COIL_JOINT_COUNT }, (_, index): Joint => {
    const progress = index / (COIL_JOINT_COUNT - 1);
    const angle = 4 + progress * (14.6 - girth / 12);
    const taper = Math.min(0.82 + progress, 1, 1.06 - Math.max(0, (progress - 0.7) / 0.3) ** 2 * 0.94);
    const distance = 84 + ((angle - 4) * girth * 1.85) / (2 * Math.PI);
    return [Math.cos(angle) * distance * 1.1, Math.sin(angle) * distance, 14 * (1 - progress), girth * taper];
  });
  return { tubes: [[...headAndNeck, ...coil]], eyes: [-1, 1].map((side) => [127, side * 23, 88, 9]) };
}

function buildLeg(shoulder: Joint, elbow: Joint, foot: Joint): Joint[][] {
  const [footX, footY] = foot;
  const direction = Math.atan2(footY - elbow[1], footX - elbow[0]);
  const toes = [-2, -1, 0, 1, 2].map((position): Joint[] => {
    const angle = direction + position * 0.56;
    const length = 42 - Math.abs(position) * 4;
    return [
      [footX, footY, 6, 8],
      [footX + Math.cos(angle) * length, footY + Math.sin(angle) * length, 2, 5],
    ];
  });
  return [[shoulder, elbow, foot], ...toes];
}

/** A walking gecko with a thick tail. */
// prettier-ignore
export function buildGecko(): Body {
  const spine: Joint[] = [
    [-290, -40, 22, 21], [-258, -40, 20, 39], [-216, -40, 16, 53], [-160, -42, 12, 39], [-100, -48, 8, 50],
    [-25, -48, 4, 60], [45, -32, 4, 51], [100, -14, 6, 32], [165, 2, 4, 41], [230, 32, 2, 37], [266, 90, 2, 25],
    [250, 148, 2, 13], [208, 176, 2, 4],
  ];
  const legs = [
    buildLeg([-115, -70, 10, 22], [-96, -132, 10, 16], [-136, -168, 4, 12]),
    buildLeg([-115, -24, 10, 22], [-104, 42, 10, 16], [-146, 78, 4, 12]),
    buildLeg([62, -46, 10, 27], [62, -116, 10, 19], [118, -146, 4, 13]),
    buildLeg([52, -10, 10, 27], [14, 56, 10, 19], [54, 104, 4, 13]),
  ];
  return { tubes: [spine, ...legs.flat()], eyes: [[-250, -71, 42, 15], [-250, -9, 42, 15]] };
}
