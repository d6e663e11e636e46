import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { advanceDeal, readDeal } from "../support/deals";
import { buildLargeSheet, RARE_MORPH } from "../support/sheets";
import { expect, test } from "./fixtures";
import { chooseFiles, confirmDialog, getButton, getItemCards, openInventory } from "./inventoryPages";

async function previewSheet(page: Page, content: string | Buffer) {
  await page.getByRole("button", { name: "Import a sheet" }).click();
  await chooseFiles(page, "Choose a file", [
    { name: "animals.csv", mimeType: "text/csv", buffer: Buffer.from(content) },
  ]);
}

async function finishImport(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, "Done").click({ timeout: 150_000 });
}

async function selectAllMatches(page: Page, expectedCount: number) {
  await getButton(page, "Select").click();
  // The latest writes may still be on their way into the device's copy.
  await expect(async () => {
    await getButton(page, "Select all").click();
    await expect(page.getByText(`${expectedCount} selected`, { exact: true })).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test("a breeder imports 2,000 rows, finds twenty and sells them in one deal", async ({ createTrader }) => {
  const [{ page }, buyer] = await Promise.all([createTrader(), createTrader()]);
  await openInventory(page);
  await previewSheet(page, buildLargeSheet(2000));
  await finishImport(page, "Import 2,000 rows");

  await page.getByRole("textbox", { name: "Search animals" }).fill(RARE_MORPH);
  await selectAllMatches(page, 20);
  await getButton(page, "Offer").click();
  await page.getByRole("textbox", { name: "Search by name" }).fill(buyer.displayName);
  await page.getByRole("button", { name: buyer.displayName }).click();
  await getButton(page, "Send offer").click();
  await page.waitForURL(/\/deal\//);
  const dealId = page.url().split("/").at(-1)!;

  await buyer.page.getByTestId("chat-row").click();
  await expect(buyer.page.getByTestId("offer-card")).toContainText("10,000.00 USD");
  await getButton(buyer.page, "Accept").click();
  await confirmDialog(buyer.page, "Accept");
  await expect.poll(async () => (await readDeal(dealId)).status).toBe("agreed");
  await advanceDeal(await readDeal(dealId), "completed");

  await page.goto("/inventory");
  await getButton(page, "Status").click();
  await page.getByRole("radio", { name: "Sold" }).click();
  await selectAllMatches(page, 20);
});

test("a breeder's own sheet is mapped and imported, and its export imports back unchanged", async ({
  createTrader,
}) => {
  const { page } = await createTrader({ country: "DE" });
  await openInventory(page);
  await previewSheet(
    page,
    "My animals\n\nCritter;Morph;Hatched;Price\nBoa;=Hypo;03/04/2025;1.250,50\nSkink;Crème;;cheap",
  );

  await getButton(page, "Critter: Don't import").click();
  await page.getByRole("radio", { name: "Species" }).click();
  await expect(getButton(page, "Answer the date question")).toBeDisabled();
  await page.getByRole("radio", { name: "Apr 3, 2025" }).click();
  await page.getByRole("radio", { name: "Problems · 1" }).click();
  await expect(page.getByTestId("import-problem")).toContainText(/Row 5.*Price: cheap/);
  await finishImport(page, "Import 2 rows");
  await expect(getItemCards(page).filter({ hasText: "=Hypo" })).toContainText("1,250.50 EUR");

  const download = page.waitForEvent("download");
  await getButton(page, "Import and export").click();
  await page.getByRole("button", { name: "Export as CSV" }).click();
  const exported = await readFile(await (await download).path());
  expect(exported.toString()).toContain(`"'=Hypo",,unknown,2025-04-03,1250.50,EUR`);

  await getButton(page, "Import and export").click();
  await previewSheet(page, exported);
  await expect(page.getByTestId("import-count")).toHaveText(/^2\s*Unchanged$/);
});
