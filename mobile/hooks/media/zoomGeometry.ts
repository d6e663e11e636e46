import type { PhotoSize } from "@hatchport/domain";

/** A scale around the centre of the frame, followed by a translation by `x` and `y`. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Changes the scale so that the pixel under `point`, measured from the frame's top left, stays there. */
export function zoomAroundPoint(
  zoom: Zoom,
  scale: number,
  point: { x: number; y: number },
  frameSize: PhotoSize,
): Zoom {
  "worklet";
  const focalX = point.x - frameSize.width / 2;
  const focalY = point.y - frameSize.height / 2;
  const ratio = scale / zoom.scale;
  return { scale, x: focalX - (focalX - zoom.x) * ratio, y: focalY - (focalY - zoom.y) * ratio };
}

/** Limits the translation, so that on each axis the photo either covers the frame or is centred. */
export function constrainZoom({ scale, x, y }: Zoom, photoSize: PhotoSize, frameSize: PhotoSize): Zoom {
  "worklet";
  const fitScale = Math.min(frameSize.width / photoSize.width, frameSize.height / photoSize.height);
  const maxX = Math.max(0, (photoSize.width * fitScale * scale - frameSize.width) / 2);
  const maxY = Math.max(0, (photoSize.height * fitScale * scale - frameSize.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
