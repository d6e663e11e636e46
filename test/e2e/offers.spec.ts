import { getUserRef } from "@hatchport/functions/chat/references";

import { createAccount } from "../support/accounts";
import { DealPage, openDeal } from "../support/dealPage";
import { buildLine, buildTerms, createDeal, readDeal, runCommandAs } from "../support/deals";
import { createItem, createItems } from "../support/items";
import { expect, openChat, test } from "./fixtures";

test("acceptance 4: an offer of 2 at 230.00 shows 460.00 EUR and starts a negotiation", async ({
  createTrader,
}) => {
  const [buyer, seller] = [await createTrader(), await createAccount()];
  await createItem(seller.id, { priceMinor: 25_000, currency: "EUR", quantity: 2 });
  await openChat(buyer, seller);
  const screen = new DealPage(buyer);
  await screen.pressButton("attachments.attach");
  await screen.pressButton("attachments.makeOffer");
  await screen.pressButton("offers.add.theirItems");
  await buyer.page.getByTestId("item-card").click();
  await buyer.page.getByRole("button", { name: "Choose (1)" }).click();
  await expect(screen.getControl("textbox", "record.unitPrice")).toHaveValue("250.00");

  await screen.fillField("record.quantity", "2");
  await screen.fillField("record.unitPrice", "230.00");
  await screen.submitDialog("offers.send");

  const card = buyer.page.getByTestId("offer-card");
  await expect(card.getByTestId("total")).toHaveText("460.00 EUR");
  await expect(card).toContainText("Negotiating");
});

test("acceptance 5: accepting an offer agrees the deal, reserves the item and logs a timed event", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const item = await createItem(seller.id, { quantity: 2 });
  await createDeal(seller.id, buyer.id, { lines: [buildLine({ itemId: item.id })] });
  await openChat(seller, buyer);
  const screen = new DealPage(seller);

  await screen.confirmAction("acceptOffer");

  await seller.page.getByTestId("deal-event-message").getByText("Offer accepted").click();
  await screen.expectStatus("agreed");
  await expect(seller.page.getByTestId("deal-event").first()).toHaveText(
    /^Offer accepted\w+ \d+, \d{4}, \d+:\d\d\s[AP]M · You$/,
  );
  await seller.page.goto("/inventory");
  await expect(seller.page.getByTestId("item-card")).toContainText("Reserved");
});

test("an offer of free text asks who sells", async ({ createTrader }) => {
  const [trader, other] = [await createTrader(), await createAccount()];
  await openChat(trader, other);
  const screen = new DealPage(trader);
  await screen.pressButton("chat.deals");
  await screen.pressButton("offers.title");
  await screen.pressButton("offers.add.freeText");
  await screen.fillField("dealFields.description", "Hatchling rack");
  await screen.fillField("record.unitPrice", "180");

  await screen.pressButton("offers.send");
  await expect(screen.dialog.getByText("This is required.")).toBeVisible();
  await screen.chooseOption("offers.role.seller");
  await screen.submitDialog("offers.send");

  await trader.page.getByTestId("deal-row").getByText("Negotiating").click();
  await expect(trader.page.getByTestId("deal-summary")).toContainText(
    /Your sale.*Hatchling rack.*180.00 USD/,
  );
});

test("a counter-offer discounts 200 lines at once and shows the change in a compact card", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const items = await createItems(seller.id, 200);
  const lines = items.map(({ id }) => buildLine({ itemId: id, quantity: 1, unitPriceMinor: 9_999 }));
  await createDeal(seller.id, buyer.id, { lines });
  await openChat(seller, buyer);
  const screen = new DealPage(seller);

  await screen.startAction("counterOffer");
  await screen.pressButton("offers.bulk.title");
  await screen.dialog.getByLabel("Discount (%)").fill("12,5");
  await screen.pressButton("offers.bulk.apply");
  await screen.submitDialog("offers.send");

  const card = seller.page.getByTestId("offer-card").filter({ hasText: "Counter-offer" });
  await expect(card.getByTestId("offer-changes")).toContainText("Total19,998.00 EUR→ 17,498.00 EUR");
  await expect(card.getByRole("button", { name: "Show more (197)" }).first()).toBeVisible();
});

test("an offer that was replaced while its confirmation was open is not accepted", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const { id: dealId, currentOfferId: offerId } = await createDeal(seller.id, buyer.id);
  const screen = await openDeal(seller, dealId);
  await screen.startAction("acceptOffer");
  await runCommandAs(buyer.id, dealId, { type: "withdrawOffer", offerId });
  const terms = buildTerms({ lines: [buildLine({ unitPriceMinor: 100 })] });
  await runCommandAs(buyer.id, dealId, { type: "renewOffer", offerId, terms });
  await expect(seller.page.getByTestId("total")).toHaveText("2.00 EUR");

  await screen.submitDialog("deals.actions.acceptOffer");

  await expect(seller.page.getByText("This deal has just changed")).toBeVisible();
  expect((await readDeal(dealId)).status).toBe("negotiating");
});

test("an offer whose animals went to another buyer says so and cannot be accepted", async ({
  createTrader,
}) => {
  const [seller, buyer, otherBuyer] = [await createTrader(), await createAccount(), await createAccount()];
  const lines = [buildLine({ itemId: (await createItem(seller.id, { quantity: 2 })).id })];
  await createDeal(seller.id, buyer.id, { lines });
  await openChat(seller, buyer);
  const card = seller.page.getByTestId("offer-card");
  await expect(card.getByRole("button", { name: "Accept" })).toBeVisible();

  await createDeal(seller.id, otherBuyer.id, { lines, status: "agreed" });

  await expect(card).toContainText("This offer can no longer be filled.");
  await expect(card.getByRole("button", { name: "Accept" })).toBeHidden();
});

test("a refusal disappears once the offer is edited", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const item = await createItem(seller.id, { quantity: 2 });
  const deal = await createDeal(seller.id, buyer.id, { lines: [buildLine({ itemId: item.id })] });
  const screen = await openDeal(seller, deal.id);
  await screen.startAction("counterOffer");
  await screen.fillField("record.quantity", "3");
  await screen.pressButton("offers.send");
  await expect(screen.dialog.getByRole("alert")).toContainText("Available: 2");

  await screen.fillField("record.quantity", "1");

  await expect(screen.dialog.getByRole("alert")).toBeHidden();
});

test("a rejected offer can be followed by a new one, which its author can withdraw", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id)).id);

  await screen.confirmAction("rejectOffer");
  await screen.startAction("renewOffer");
  await screen.submitDialog("offers.send");
  await screen.confirmAction("withdrawOffer");

  await expect(seller.page.getByTestId("deal-event")).toContainText([
    "Offer withdrawn",
    "New offer",
    "Offer rejected",
    "New offer",
  ]);
});

test("after a change of language an old note is translated", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader({ language: "ja" }), await createAccount()];
  const screen = await openDeal(
    seller,
    (await createDeal(seller.id, buyer.id, { note: "Is she eating?" })).id,
  );
  await expect(screen.getControl("button", "translation.showOriginal")).toBeVisible();

  await getUserRef(seller.id).update({ language: "de" });

  await expect(seller.page.getByTestId("deal-summary")).toContainText("Frisst sie?");
});

test("“Translate” retries a note whose translation failed", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader({ language: "ja" }), await createAccount()];
  const screen = await openDeal(
    seller,
    (await createDeal(seller.id, buyer.id, { note: "Is she eating?" })).id,
  );
  await expect(screen.getControl("button", "translation.showOriginal")).toBeVisible();
  await seller.page.route("**/translateDealTexts", (route) => route.abort());
  await getUserRef(seller.id).update({ language: "de" });
  const germanScreen = new DealPage({ ...seller, language: "de" });
  const summary = seller.page.getByTestId("deal-summary");
  await expect(summary).toContainText(germanScreen.t("translation.unavailable"));
  await seller.page.unrouteAll();

  await germanScreen.pressButton("translation.translate");

  await expect(summary).toContainText("Frisst sie?");
});
