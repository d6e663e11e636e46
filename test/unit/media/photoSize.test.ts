import { getStoredPhotoSize } from "@hatchport/domain";
import { expect, test } from "vitest";

test.each([
  ["a 12-megapixel photo is downsized", { width: 4032, height: 3024 }, { width: 1825, height: 1369 }],
  ["a small photo is not enlarged", { width: 800, height: 600 }, { width: 800, height: 600 }],
  ["a long screenshot keeps a legible width", { width: 1080, height: 6000 }, { width: 670, height: 3726 }],
])("%s", (_description, size, expected) => {
  expect(getStoredPhotoSize(size)).toEqual(expected);
});
