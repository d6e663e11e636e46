import { DEAL_STATUSES } from "@hatchport/domain";

import { createAccount } from "../support/accounts";
import { DealPage, openDeal } from "../support/dealPage";
import { buildLine, createDeal } from "../support/deals";
import { APP_URL } from "../support/webApp";
import { expect, test } from "./fixtures";

test("each status filter lists its deals with counterpart, total and status", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount({ displayName: "Haruto Sato" })];
  for (const status of DEAL_STATUSES) await createDeal(seller.id, buyer.id, { status });
  const { page, t } = new DealPage(seller);
  await page.getByRole("tab", { name: "Deals" }).click();

  for (const status of DEAL_STATUSES) {
    const name = t(`dealStatus.${status}`);
    await page.getByRole("radio", { name }).click();
    await expect(page.getByTestId("deal-row")).toHaveText([new RegExp(`Haruto Sato460.00 EUR.*${name}`)]);
  }
});

test("the filter for my turn lists only the deals that wait on me", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  await createDeal(seller.id, buyer.id, { status: "agreed" });
  await createDeal(seller.id, buyer.id, { status: "paid" });
  await seller.page.getByRole("tab", { name: "Deals" }).click();

  await seller.page.getByRole("radio", { name: "Your turn · 1" }).click();

  await expect(seller.page.getByTestId("deal-row")).toHaveText([/PaidYour turnReady to ship/]);
});

test("a deal that is put aside leaves the list, and a search still finds it", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  await createDeal(seller.id, buyer.id);
  const lines = [buildLine({ description: "Lilly White Crested Gecko" })];
  const screen = await openDeal(
    seller,
    (await createDeal(seller.id, buyer.id, { status: "paid", lines })).id,
  );
  const rows = seller.page.getByTestId("deal-row");

  await screen.startMenuAction("archiveDeal");
  await expect(seller.page.getByText("You put this deal aside.")).toBeVisible();
  await seller.page.goto("/deals");

  await expect(rows).toHaveText([/Pastel Clown/]);
  await seller.page.getByRole("textbox", { name: "Search deals" }).fill("lilly");
  await expect(rows).toHaveText([/Lilly White/]);
});

test("after a restart without a connection a deal is readable and its buttons say Offline", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createAccount(), await createTrader()];
  const deal = await createDeal(seller.id, buyer.id, { status: "shipped" });
  const screen = await openDeal(buyer, deal.id);
  const { page } = buyer;
  await expect(page.getByTestId("proof").getByRole("button")).toBeEnabled();
  await expect(page.getByTestId("deal-event")).toHaveCount(deal.eventCount);

  // A phone has the app's own files installed, so only those still load.
  await page.context().route(
    (url) => url.origin !== APP_URL,
    (route) => route.abort(),
  );
  await page.reload();
  await screen.expectStatus("shipped");
  await page.context().setOffline(true);

  await expect(page.getByTestId("shipment")).toContainText("771234567890");
  await expect(page.getByTestId("proof")).toContainText("460.00 EUR");
  await expect(page.getByTestId("deal-event")).toHaveCount(deal.eventCount);
  await expect(page.getByRole("button", { name: "Confirm delivery Offline" })).toBeDisabled();
});

test("an outsider who opens the address of a deal sees none of it", async ({ createTrader }) => {
  const [seller, buyer, outsider] = [await createAccount(), await createAccount(), await createTrader()];
  const deal = await createDeal(seller.id, buyer.id);

  await outsider.page.goto(`/deal/${deal.id}`);

  await expect(outsider.page.getByText("Deal not found")).toBeVisible();
});
