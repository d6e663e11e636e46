import { drawAnimal } from "@hatchport/dev/seed/pictures";
import { getItemRef } from "@hatchport/functions/inventory/references";
import type { Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { buildLine, createDeal } from "../support/deals";
import { createItem, readItem } from "../support/items";
import { expect, test } from "./fixtures";
import { chooseFiles, confirmDialog, getButton, getItemCards, openInventory } from "./inventoryPages";

test("acceptance 8: deleting an item in an agreed deal is blocked with an explanation", async ({
  createTrader,
}) => {
  const [{ id: sellerId, page }, buyer] = await Promise.all([createTrader(), createAccount()]);
  const item = await createItem(sellerId, { quantity: 10 });
  const lines = [buildLine({ itemId: item.id, quantity: 2 })];
  const deal = await createDeal(sellerId, buyer.id, { status: "agreed", lines });
  await openInventory(page);
  await getItemCards(page).filter({ hasText: "2 of 10 reserved" }).click();

  await getButton(page, "Delete").click();
  await confirmDialog(page, "Delete");

  await expect(page.getByText("This animal is in an active deal.")).toBeVisible();
  expect((await readItem(item.id)).isDeleted).toBeUndefined();
  await page.getByRole("dialog").getByTestId("deal-row").click();
  await expect(page).toHaveURL(`/deal/${deal.id}`);
});

test("an animal is added with a photo, edited and deleted", async ({ createTrader }) => {
  const { page } = await createTrader();
  const photo = await drawAnimal(
    { body: "gecko", pattern: "spots", groundColor: 0xffd43b, patternColor: 0 },
    1,
  );
  await openInventory(page);

  await getButton(page, "Add animal").click();
  await chooseFiles(page, "Add photos", [
    { name: "gecko.jpg", mimeType: "image/jpeg", buffer: Buffer.from(photo) },
  ]);
  await page.getByText("Cover", { exact: true }).waitFor();
  await page.getByRole("textbox", { name: "Species" }).fill("Leopard Gecko");
  await page.getByRole("radio", { name: "Female" }).click();
  await page.getByRole("radio", { name: "Month" }).click();
  await getButton(page, "Hatch date: Choose").click();
  await page.getByRole("dialog").getByRole("textbox").fill("2025-06");
  await page.getByRole("radio", { name: "Jun 2025" }).click();
  await page.getByRole("textbox", { name: "Price" }).fill("89,5");
  await getButton(page, "Save").click();
  await expect(getItemCards(page)).toContainText("89.50 USD");
  await expect(getItemCards(page).locator("img")).toBeVisible();

  await getItemCards(page).click();
  await expect(page.getByText("Jun 2025")).toBeVisible();
  await getButton(page, "Edit").click();
  await page.getByRole("textbox", { name: "Morph" }).fill("High Yellow");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "High Yellow Leopard Gecko" })).toBeVisible();

  await getButton(page, "Delete").click();
  await confirmDialog(page, "Delete");
  await expect(page.getByText("Add your first animal")).toBeVisible();
});

for (const timezoneId of ["America/Los_Angeles", "Asia/Tokyo"]) {
  test(`a hatch date saved twice in ${timezoneId} is unchanged`, async ({ createTrader }) => {
    const { id: ownerId, page } = await createTrader({}, { timezoneId });
    const item = await createItem(ownerId);
    await openInventory(page);
    await getItemCards(page).click();

    for (const [label, text] of [
      ["Hatch date", "2026-03-01"],
      ["Animal ID", "BP-1"],
    ]) {
      await getButton(page, "Edit").click();
      await page.getByLabel(label).fill(text);
      await getButton(page, "Save").click();
      await expect(page.getByText("Mar 1, 2026")).toBeVisible();
    }

    expect(await readItem(item.id)).toMatchObject({ hatchDate: "2026-03-01", animalId: "BP-1" });
  });
}

test("selected animals are repriced, shared with a buyer and hidden again", async ({ createTrader }) => {
  const [{ id: sellerId, page }, buyer] = await Promise.all([createTrader(), createTrader()]);
  const [item] = await Promise.all([createItem(sellerId), createItem(sellerId)]);
  await openInventory(page);

  async function startBulkAction(name: string) {
    await expect(getItemCards(page)).toHaveCount(2);
    for (const buttonName of ["Select", "Select all", name]) await getButton(page, buttonName).click();
  }

  await startBulkAction("Reprice");
  await page.getByRole("radio", { name: "Discount" }).click();
  await page.getByRole("textbox", { name: "Discount in %" }).fill("10");
  await expect(page.getByRole("dialog")).toContainText("250.00 EUR→ 225.00 EUR");
  await getButton(page, "Save").click();
  await expect(getItemCards(page)).toContainText(["225.00 EUR", "225.00 EUR"]);

  await startBulkAction("Share");
  await page.getByRole("textbox", { name: "Search by name" }).fill(buyer.displayName);
  await page.getByRole("button", { name: buyer.displayName }).click();
  await confirmDialog(page, "Send");
  await buyer.page.getByTestId("chat-row").click();
  await expect(buyer.page.getByTestId("listing-card")).toContainText(["225.00 EUR", "225.00 EUR"]);
  await buyer.page.goto(`/item/${item.id}`);
  await expect(getButton(buyer.page, "Make offer")).toBeEnabled();

  await getButton(page, "Back").click();
  await startBulkAction("More");
  await getButton(page, "Unlist").click();
  await expect(buyer.page.getByText("This animal was removed or isn't listed.")).toBeVisible();
});

test.describe("a description in another language", () => {
  let page: Page;
  let itemId: string;

  test.beforeEach(async ({ createTrader }) => {
    const [buyer, seller] = await Promise.all([createTrader(), createAccount({ language: "de" })]);
    page = buyer.page;
    itemId = (await createItem(seller.id, { description: "Sie wiegt 620 g." })).id;
    await page.goto(`/item/${itemId}`);
    await expect(page.getByTestId("item-description")).toHaveText("She weighs 620 g.");
  });

  test("has the original a tap away", async () => {
    await getButton(page, "Show original").click();

    await expect(page.getByTestId("item-description")).toHaveText("Sie wiegt 620 g.");
  });

  test("is translated again after an edit", async () => {
    await getItemRef(itemId).update({ description: "Sie wiegt 700 g." });

    await expect(page.getByTestId("item-description")).toHaveText("She weighs 700 g.");
  });
});

test("filters that match no animal are cleared with one tap", async ({ createTrader }) => {
  const { id, page } = await createTrader();
  await createItem(id, { sex: "female" });
  await openInventory(page);
  await getItemCards(page).waitFor();
  await getButton(page, "Sex").click();
  await page.getByRole("radio", { name: "Male", exact: true }).click();

  await getButton(page, "Clear filters").click();

  await expect(getItemCards(page)).toHaveCount(1);
});

test("Settings leads to the trader's public page, without unlisted animals", async ({ createTrader }) => {
  const { id, page } = await createTrader();
  await Promise.all([createItem(id, { morph: "Mojave" }), createItem(id, { listed: false })]);

  await getButton(page, "Settings").click();
  await getButton(page, "Your public page").click();

  await expect(getItemCards(page)).toHaveText([/Mojave/]);
});
