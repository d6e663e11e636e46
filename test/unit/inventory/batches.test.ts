import { expect, test } from "vitest";

import { splitIntoBatches } from "@/services/inventory/itemWrites";

const MAX_REQUEST_BYTES = 10 * 2 ** 20;

test("short rows are split into batches of 200, in order", () => {
  const itemIds = Array.from({ length: 450 }, (_, index) => `item${index}`);

  expect(splitIntoBatches(itemIds)).toEqual([
    itemIds.slice(0, 200),
    itemIds.slice(200, 400),
    itemIds.slice(400),
  ]);
});

test("rows with the longest Japanese texts stay under Firestore's request size", () => {
  const text = "蛇".repeat(10_000);
  const writes = Array(200).fill({ fields: { description: text }, privateNote: text });

  const batches = splitIntoBatches(writes);

  expect(batches.flat()).toHaveLength(200);
  for (const batch of batches)
    expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(MAX_REQUEST_BYTES);
});
