import type { Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { createItem } from "../support/items";
import { expect, openChat, test } from "./fixtures";

const CATEGORY_URL = "https://www.morphmarket.com/us/c/reptiles/pythons/ball-pythons";

async function chooseAttachment(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "Attach" }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

async function shareLink(page: Page, text: string): Promise<void> {
  await chooseAttachment(page, "Paste marketplace link");
  await page.getByRole("textbox", { name: "Link" }).fill(text);
  await page.getByRole("button", { name: "Share listing" }).click();
}

test("a pasted link becomes a card, and the browser requests no outside host", async ({ createTrader }) => {
  const sender = await createTrader({}, { permissions: ["clipboard-read", "clipboard-write"] });
  const reader = await createTrader({ language: "de" });
  await openChat(sender, reader);
  const outsideUrls: string[] = [];
  for (const { page } of [sender, reader]) {
    await page.route(/^https:/, (route) => {
      outsideUrls.push(route.request().url());
      return route.abort();
    });
  }
  await sender.page.evaluate((text) => navigator.clipboard.writeText(text), `Look: ${CATEGORY_URL}/123456!`);

  await chooseAttachment(sender.page, "Paste marketplace link");
  await sender.page.getByRole("button", { name: "Paste", exact: true }).click();
  await expect(sender.page.getByRole("textbox", { name: "Link" })).toHaveValue(/123456/);
  await sender.page.getByRole("button", { name: "Share listing" }).click();

  const card = reader.page.getByTestId("listing-card");
  await expect(card).toContainText(/Enchi Fire het Clown.*425,00 USD/);
  await expect(card.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  expect(outsideUrls).toEqual([]);
});

test("a link whose preview fails shows its URL", async ({ createTrader }) => {
  const sender = await createTrader();
  await openChat(sender, await createAccount());

  await shareLink(sender.page, `${CATEGORY_URL}/403`);

  await sender.page.getByRole("img", { name: "Sent", exact: true }).waitFor();
  await expect(sender.page.getByTestId("listing-card")).toContainText(`${CATEGORY_URL}/403`);
});

test("a look-alike link is refused and stays in the field", async ({ createTrader }) => {
  const sender = await createTrader();
  await openChat(sender, await createAccount());
  const link = "https://morphmarket.com.other.test/us/c/reptiles/123456";

  await shareLink(sender.page, link);

  await expect(sender.page.getByRole("alert")).toContainText("isn't a link to a MorphMarket listing");
  await expect(sender.page.getByRole("textbox", { name: "Link" })).toHaveValue(link);
});

test.describe("the card of a shared item", () => {
  let buyerPage: Page;
  let itemId: string;

  test.beforeEach(async ({ createTrader }) => {
    const [seller, buyer] = [await createTrader(), await createTrader()];
    buyerPage = buyer.page;
    itemId = (await createItem(seller.id)).id;
    await openChat(seller, buyer);
    await chooseAttachment(seller.page, "Share inventory item");
    await seller.page.getByRole("button", { name: /Pastel Clown/ }).click();
    await expect(buyerPage.getByTestId("listing-card")).toContainText(/Pastel Clown.*250\.00 EUR.*Available/);
  });

  test("opens the item's details", async () => {
    await buyerPage
      .getByTestId("listing-card")
      .getByRole("button", { name: /Pastel Clown/ })
      .click();

    await expect(buyerPage).toHaveURL(`/item/${itemId}`);
  });

  test("starts an offer for the item", async () => {
    await buyerPage.getByTestId("listing-card").getByRole("button", { name: "Make offer" }).click();

    await expect(buyerPage.getByRole("dialog")).toContainText(/Pastel Clown.*250\.00 EUR/);
  });
});
