import { readFileSync } from "node:fs";

import { createAccount } from "../support/accounts";
import { createDeal } from "../support/deals";
import { createItem } from "../support/items";
import { expect, test } from "./fixtures";

test("a trader's page shows their record and the animals that can be bought", async ({ createTrader }) => {
  const [{ page }, seller, formerBuyer] = await Promise.all([
    createTrader(),
    createAccount({
      displayName: "Haruto Sato",
      country: "JP",
      language: "ja",
      timeZone: "Asia/Tokyo",
      createdAt: Date.parse("2025-03-14"),
    }),
    createAccount(),
  ]);
  await Promise.all([
    createItem(seller.id, { morph: "Banana" }),
    createItem(seller.id, { morph: "Holdback", listed: false }),
    createDeal(seller.id, formerBuyer.id, { status: "completed" }),
  ]);
  const now = new Date();
  await page.clock.setFixedTime(now);
  const tokyoTime = new RegExp(
    `^${(now.getUTCHours() + 9) % 12 || 12}:${String(now.getUTCMinutes()).padStart(2, "0")}\\s[AP]M`,
  );

  await page.goto(`/trader/${seller.id}`);

  await expect(page.getByTestId("trader-stat")).toHaveText(["1Completed deals", tokyoTime, "Mar 2025Joined"]);
  await expect(page.getByText("Japan", { exact: true })).toBeVisible();
  await expect(page.getByText("日本語")).toBeVisible();
  await expect(page.getByText("Banana")).toBeVisible();
  await expect(page.getByText("Holdback")).toBeHidden();

  await page.getByRole("button", { name: "Message" }).click();
  await expect(page.getByTestId("composer")).toBeVisible();
});

test("a trader's page omits the local time of an unknown time zone", async ({ createTrader }) => {
  const [{ page }, seller] = await Promise.all([createTrader(), createAccount({ timeZone: "Nowhere/Else" })]);
  await page.goto(`/trader/${seller.id}`);
  await expect(page.getByTestId("trader-stat")).toHaveText([/Completed deals/, /Joined/]);
});

test("a breeder sees what is due, keeps a note, finds the client by it and exports the deals", async ({
  createTrader,
}) => {
  const [breeder, buyer, supplier] = await Promise.all([
    createTrader(),
    createAccount({ displayName: "Haruto Sato", country: "JP" }),
    createAccount({ displayName: "=Jonas Müller", country: "DE" }),
  ]);
  await createDeal(breeder.id, buyer.id, { status: "agreed", currency: "JPY" });
  await createDeal(supplier.id, breeder.id, { status: "agreed" });
  const { page } = breeder;

  await test.step("totals", async () => {
    await page.goto("/clients");
    const rows = page.getByTestId("client-row");
    await expect(rows).toHaveCount(2);
    // FlashList keeps rows in the DOM in the order of their arrival, so only positions show the sort order.
    const getRowTop = async (name: string) => (await rows.filter({ hasText: name }).boundingBox())!.y;
    await expect(async () => {
      expect(await getRowTop("Jonas Müller")).toBeLessThan(await getRowTop("Haruto Sato"));
    }).toPass();
    await expect(page.getByTestId("balance-receivable")).toHaveText("Owed to you46,000 JPY");
    await expect(page.getByTestId("balance-payable")).toHaveText("You owe460.00 EUR");
  });

  await test.step("note", async () => {
    await page.getByTestId("client-row").filter({ hasText: "Haruto Sato" }).click();
    await page.getByRole("button", { name: "Private note and tags" }).click();
    await page.getByRole("textbox", { name: "Note", exact: true }).fill("Shop in Osaka");
    await page.getByRole("textbox", { name: "Tags" }).fill("Wholesale, Repeat");
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByTestId("client-note")).toHaveText("Shop in OsakaWholesaleRepeat");
    await page.goBack();
  });

  await test.step("search", async () => {
    await page.getByRole("textbox", { name: "Name, country, note or tag" }).fill("osaka");
    await expect(page.getByTestId("client-row")).toHaveText([/Haruto Sato/]);
    await expect(page.getByTestId("balance-payable")).toHaveText("You oweNothing");
  });

  await test.step("export", async () => {
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Export deals (CSV)" }).click();
    const csv = readFileSync(await (await download).path(), "utf8");
    expect(csv).toContain(`Agreed,Buyer,"'=Jonas Müller",Germany`);
    expect(csv).toContain("Agreed,Seller,Haruto Sato,Japan");
  });
});
