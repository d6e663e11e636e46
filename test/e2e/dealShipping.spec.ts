import { createAccount } from "../support/accounts";
import { openDeal } from "../support/dealPage";
import { createDeal, runCommandAs } from "../support/deals";
import { expect, test } from "./fixtures";

test("acceptance 7: carrier and tracking ship the deal, and the buyer sees the shipment", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createTrader({ country: "CA" })];
  const deal = await createDeal(seller.id, buyer.id, { status: "paid" });
  const [sellerScreen, buyerScreen] = [await openDeal(seller, deal.id), await openDeal(buyer, deal.id)];

  await sellerScreen.startAction("addShipment");
  await sellerScreen.enterTracking("FedEx", "771234567890");
  await sellerScreen.fillField("dealFields.shipDate", "2026-03-04");
  await sellerScreen.submitDialog("deals.shipping.submit");

  await buyerScreen.expectStatus("shipped");
  await expect(buyer.page.getByTestId("shipment")).toContainText(/FedEx.*771234567890.*Mar 4, 2026.*Canada/);
});

test("a hand-over at a show needs no carrier", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id, { status: "paid" })).id);

  await screen.startAction("addShipment");
  await screen.chooseOption("shipmentMethods.show");
  await screen.fillField("deals.shipping.location", "Hamm, table 214");
  await screen.submitDialog("deals.shipping.submitHandOver");

  await screen.expectStatus("shipped");
  await expect(seller.page.getByTestId("shipment")).toContainText(/At a show.*Hamm, table 214/);
});

test("the tracking link has the corrected number", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id, { status: "shipped" })).id);
  // `window.open` is replaced, so that the carrier's site is never requested.
  const openedUrls: string[] = [];
  await seller.page.exposeFunction("recordOpenedUrl", (url: string) => openedUrls.push(url));
  await seller.page.evaluate("void (window.open = window.recordOpenedUrl)");

  await screen.startMenuAction("correctTracking");
  await screen.enterTracking("UPS", "1Z999");
  await screen.submitDialog("common.save");
  await expect(seller.page.getByTestId("shipment")).toContainText("1Z999");
  await seller.page.context().setOffline(true);
  await seller.page.getByRole("link", { name: "Track shipment" }).click();

  await expect.poll(() => openedUrls).toEqual(["https://www.ups.com/track?tracknum=1Z999"]);
});

test("a weather hold drops a confirmed ship date", async ({ createTrader }) => {
  const [seller, buyer] = [await createAccount(), await createTrader()];
  const deal = await createDeal(seller.id, buyer.id, { status: "paid" });
  await runCommandAs(seller.id, deal.id, { type: "proposeShipDate", date: "2099-05-04" });
  const screen = await openDeal(buyer, deal.id);
  const shipping = buyer.page.getByRole("region", { name: "Shipping" });
  await screen.startAction("confirmShipDate");
  await expect(shipping).toContainText("May 4, 2099");

  await screen.startMenuAction("holdForWeather");
  await screen.fillField("dealFields.note", "Frost at the hub");
  await screen.submitDialog("deals.actions.holdForWeather");

  await expect(buyer.page.getByText("Frost at the hub")).toBeVisible();
  await expect(shipping).not.toContainText("May 4, 2099");
});

test("a ship date in the past is refused beside its field", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id, { status: "paid" })).id);
  await screen.startAction("proposeShipDate");

  await screen.fillField("dealFields.shipDate", "2020-05-04");
  await screen.pressButton("deals.actions.proposeShipDate");
  await expect(screen.dialog).toContainText("This date is in the past.");

  await screen.fillField("dealFields.shipDate", "2099-05-04");
  await screen.submitDialog("deals.actions.proposeShipDate");
  await expect(seller.page.getByText("May 4, 2099")).toBeVisible();
});

test("a party's own paper can be added and removed", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount({ country: "JP" })];
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id, { status: "agreed" })).id);
  await screen.startAction("addPaper");
  await screen.selectOption("dealFields.paper", "paperKinds.other");
  await screen.fillField("deals.papers.name", "Feeding record");
  await screen.submitDialog("common.save");

  await seller.page.getByRole("button", { name: "Edit: Feeding record" }).click();
  await screen.startAction("removePaper");
  // The sheet below the confirmation has a button of the same name.
  await expect(seller.page.getByRole("dialog").last()).toContainText("Remove this paper?");
  await screen.submitDialog("deals.actions.removePaper");

  await expect(seller.page.getByTestId("deal-event").first()).toContainText("Paper removed");
  await expect(seller.page.getByTestId("paper")).toHaveCount(0);
});
