import { expect, test } from "vitest";

import { constrainZoom, NO_ZOOM, zoomAroundPoint } from "@/hooks/media/zoomGeometry";

const FRAME_SIZE = { width: 400, height: 800 };
const LANDSCAPE_SIZE = { width: 2000, height: 1000 };

test("zooming keeps the pixel under the fingers at the same position", () => {
  const { scale, x, y } = zoomAroundPoint(NO_ZOOM, 3, { x: 300, y: 350 }, FRAME_SIZE);

  expect({ x: 100 * scale + x, y: -50 * scale + y }).toEqual({ x: 100, y: -50 });
});

test("a zoomed photo cannot be panned past its edge", () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, LANDSCAPE_SIZE, FRAME_SIZE).x).toBe(200);
});

test("a photo that is shorter than the frame stays vertically centred", () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 150 }, LANDSCAPE_SIZE, FRAME_SIZE).y).toBe(0);
});
