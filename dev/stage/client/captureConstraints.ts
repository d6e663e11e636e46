export type CameraFacing = "user" | "environment";

export interface VideoConstraints {
  width: number;
  height: number;
  frameRate: number;
  facingMode: CameraFacing;
}

/** The size is that of one grid tile of a replay, so that one laptop can run four publishers. */
export function getVideoConstraints(facingMode: CameraFacing): VideoConstraints {
  return { width: 640, height: 360, frameRate: 15, facingMode };
}
