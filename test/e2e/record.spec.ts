import { getDealFingerprint } from "@hatchport/domain";

import { createDeal } from "../support/deals";
import { openExportedRecord } from "../support/record";
import { expect, test } from "./fixtures";

test("each party exports the record in their language, with one fingerprint and markup as text", async ({
  createTrader,
}) => {
  const [seller, buyer] = await Promise.all([
    createTrader({ country: "DE", language: "de" }),
    createTrader({ country: "JP", language: "ja" }),
  ]);
  const note = '<mark>Banana</mark><img src="missing.png">';
  const deal = await createDeal(seller.id, buyer.id, { status: "shipped", note });
  const exports = [
    { page: seller.page, buttonName: "Protokoll exportieren", title: "Deal-Protokoll" },
    { page: buyer.page, buttonName: "記録をエクスポート", title: "取引記録" },
  ];

  for (const { page, buttonName, title } of exports) {
    await page.goto(`/deal/${deal.id}`);
    await expect(page.getByText(getDealFingerprint(deal))).toBeVisible();
    const record = await openExportedRecord(page, buttonName);

    await expect(record.getByRole("heading", { level: 1 })).toHaveText(title);
    await expect(record.getByText(getDealFingerprint(deal))).toBeVisible();
    await expect(record.getByText(note, { exact: true }).first()).toBeVisible();
    await expect(record.locator("mark, img")).toHaveCount(0);
  }
});
