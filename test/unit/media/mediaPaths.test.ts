import { getDealFilePath, parseMediaUrl, toMediaUrl } from "@hatchport/domain";
import { expect, test } from "vitest";

test("a store URL gives its path and the deal that controls access", () => {
  expect(parseMediaUrl(toMediaUrl(getDealFilePath("deal-1", "file-1")))).toEqual({
    path: "deals/deal-1/file-1",
    scope: "deals",
    scopeId: "deal-1",
  });
});

test.each([
  "https://other.test/deals/deal-1/file-1",
  "file:///deals/deal-1/file-1",
  "media://deals/../file-1",
  "media://deals/deal-1/file-1/../file-2",
  "media://deals/deal-1",
  "media://users/maya/file-1",
  "media://deals/deal-1/file-1\n",
])("%j is not a store URL", (url) => {
  expect(parseMediaUrl(url)).toBeUndefined();
});
