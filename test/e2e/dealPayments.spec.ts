import { createAccount } from "../support/accounts";
import { openDeal } from "../support/dealPage";
import { createDeal, createUniquePdfBytes, readDeal, runCommandAs, uploadProof } from "../support/deals";
import { createPdf } from "../support/sampleFiles";
import { expect, test } from "./fixtures";

const MEGABYTE = 1024 * 1024;

async function createDealWithInstructions(sellerId: string, buyerId: string, text: string, currency = "EUR") {
  const deal = await createDeal(sellerId, buyerId, { status: "agreed", currency });
  return runCommandAs(sellerId, deal.id, { type: "setPaymentInstructions", text });
}

test("acceptance 6: a 12 MB proof is rejected, a 2 MB proof is attached, and the seller's answer pays the deal", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createTrader()];
  const deal = await createDeal(seller.id, buyer.id, { status: "agreed" });
  const [sellerScreen, buyerScreen] = [await openDeal(seller, deal.id), await openDeal(buyer, deal.id)];

  await buyerScreen.startAction("uploadProof");
  await buyerScreen.attachPdf(createPdf(12 * MEGABYTE), "large.pdf");
  await expect(buyerScreen.dialog).toContainText("This file is too large. The limit is 10 MB.");
  await buyerScreen.attachPdf(createPdf(2 * MEGABYTE), "small.pdf");
  await expect(buyerScreen.dialog).toContainText("small.pdf");
  await buyerScreen.submitDialog("deals.proof.submit");

  await expect(buyer.page.getByTestId("proof")).toContainText(/Unanswered.*460.00 EUR/);
  await buyerScreen.expectStatus("agreed");
  await sellerScreen.confirmAction("acknowledgeProof");
  await buyerScreen.expectStatus("paid");
});

test("a proof of another amount shows a warning and is still attached", async ({ createTrader }) => {
  const [seller, buyer] = [await createAccount(), await createTrader()];
  const screen = await openDeal(buyer, (await createDeal(seller.id, buyer.id, { status: "agreed" })).id);
  await screen.startAction("uploadProof");
  await screen.attachPdf(createPdf());
  await expect(screen.dialog).toContainText("proof.pdf");

  await screen.fillField("dealFields.amount", "450");

  await expect(screen.dialog).toContainText("This differs from the 460.00 EUR due.");
  await screen.submitDialog("deals.proof.submit");
  await expect(buyer.page.getByTestId("proof")).toContainText("450.00 EUR");
});

test("a proof whose command cannot be delivered is attached once after a restart", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createAccount(), await createTrader()];
  const screen = await openDeal(buyer, (await createDeal(seller.id, buyer.id, { status: "agreed" })).id);
  await buyer.page.route("**/runDealCommand", (route) => route.abort());
  await screen.uploadProof(createPdf());
  await expect(buyer.page.getByTestId("pending-upload")).toContainText("Not uploaded yet");

  await buyer.page.reload();
  await expect(buyer.page.getByTestId("pending-upload")).toBeVisible();
  await buyer.page.unrouteAll();

  await expect(buyer.page.getByTestId("pending-upload")).toBeHidden();
  await expect(buyer.page.getByTestId("proof")).toHaveCount(1);
});

test("the seller is warned of a reused proof and answers that nothing arrived", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const bytes = createUniquePdfBytes();
  await uploadProof(await createDeal(seller.id, buyer.id, { status: "agreed" }), bytes);
  const deal = await uploadProof(await createDeal(seller.id, buyer.id, { status: "agreed" }), bytes);
  const screen = await openDeal(seller, deal.id);
  await expect(seller.page.getByTestId("proof")).toContainText(
    "The buyer has used this file as a proof before.",
  );

  await screen.startAction("rejectProof");
  await screen.fillField("dealFields.reason", "This is the receipt of the other deal.");
  await screen.submitDialog("chat.send");

  await expect(seller.page.getByTestId("proof")).toContainText(/Not received.*receipt of the other deal/s);
  await expect(seller.page.getByTestId("due-amount")).toHaveText("460.00 EUR");
});

test("the seller answers the second of two proofs first", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const deal = await uploadProof(
    await uploadProof(await createDeal(seller.id, buyer.id, { status: "agreed" })),
  );
  const screen = await openDeal(seller, deal.id);
  const proofs = seller.page.getByTestId("proof");

  await screen.getControl("button", "deals.actions.acknowledgeProof", proofs.nth(1)).click();
  await screen.submitDialog("deals.actions.acknowledgeProof");

  await expect(proofs).toContainText([screen.t("proofStatus.pending"), screen.t("proofStatus.acknowledged")]);
});

test("the seller can settle a deal with less than is due", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const deal = await uploadProof(await createDeal(seller.id, buyer.id, { status: "agreed" }));
  const screen = await openDeal(seller, deal.id);

  await screen.startAction("acknowledgeProof");
  await screen.fillField("dealFields.received", "445");
  await screen.chooseOption("deals.proof.full");
  await expect(screen.dialog).toContainText("15.00 EUR is missing");
  await screen.submitDialog("deals.actions.acknowledgeProof");

  await screen.expectStatus("paid");
  await expect(seller.page.getByTestId("paid-amount")).toHaveText("445.00 EUR");
});

test("changed payment instructions warn the buyer, who copies the new ones", async ({ createTrader }) => {
  const seller = await createTrader();
  const buyer = await createTrader({}, { permissions: ["clipboard-read", "clipboard-write"] });
  const deal = await createDeal(seller.id, buyer.id, { status: "agreed" });
  const [sellerScreen] = [await openDeal(seller, deal.id), await openDeal(buyer, deal.id)];

  for (const text of ["Account 1111", "Account 2222"]) {
    await sellerScreen.startMenuAction("setPaymentInstructions");
    await sellerScreen.fillField("deals.paymentInstructions.title", text);
    await sellerScreen.submitDialog("common.save");
    await expect(seller.page.getByText(text)).toBeVisible();
  }

  await expect(buyer.page.getByText("Check with the seller before you pay.")).toBeInViewport();
  await buyer.page.getByRole("button", { name: "Copy: Where to pay" }).click();
  await expect.poll(() => buyer.page.evaluate(() => navigator.clipboard.readText())).toBe("Account 2222");
});

test("the seller is offered the instructions last saved in an own sale in the same currency", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const olderDeal = await createDealWithInstructions(seller.id, buyer.id, "Outdated account");
  await createDealWithInstructions(seller.id, buyer.id, "Current account");
  await createDealWithInstructions(seller.id, buyer.id, "Dollar account", "USD");
  await createDealWithInstructions(buyer.id, seller.id, "Account of the other trader");
  await uploadProof(olderDeal);
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id, { status: "agreed" })).id);

  await screen.startAction("setPaymentInstructions");

  await expect(screen.dialog.getByTestId("suggested-instructions")).toHaveText("Current account");
});

test("suggested payment instructions are sent only when the seller applies and saves them", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  await createDealWithInstructions(seller.id, buyer.id, "Account 1111");
  const deal = await createDeal(seller.id, buyer.id, { status: "agreed" });
  const screen = await openDeal(seller, deal.id);
  const field = screen.getControl("textbox", "deals.paymentInstructions.title");
  await screen.startAction("setPaymentInstructions");
  await expect(screen.dialog).toContainText("Account 1111");
  await expect(field).toHaveValue("");

  await screen.pressButton("deals.paymentInstructions.reuse");
  await expect(field).toHaveValue("Account 1111");
  expect((await readDeal(deal.id)).paymentInstructions).toBeUndefined();

  await screen.submitDialog("common.save");
  expect((await readDeal(deal.id)).paymentInstructions?.text).toBe("Account 1111");
});

test("either party cancels an unpaid deal alone", async ({ createTrader }) => {
  const [seller, buyer] = [await createAccount(), await createTrader()];
  const screen = await openDeal(buyer, (await createDeal(seller.id, buyer.id, { status: "agreed" })).id);

  await screen.startMenuAction("cancelDeal");
  await screen.submitDialog("deals.actions.cancelDeal");

  await screen.expectStatus("cancelled");
});

test("a paid deal is cancelled by both parties and then tracks its refund", async ({ createTrader }) => {
  const [seller, buyer] = [await createTrader(), await createTrader()];
  const deal = await createDeal(seller.id, buyer.id, { status: "paid" });
  const [sellerScreen, buyerScreen] = [await openDeal(seller, deal.id), await openDeal(buyer, deal.id)];
  const payment = buyer.page.getByRole("region", { name: "Payment" });

  await buyerScreen.startMenuAction("requestCancel");
  await buyerScreen.submitDialog("deals.actions.requestCancel");
  await sellerScreen.confirmAction("confirmCancel");
  await buyerScreen.expectStatus("cancelled");
  await expect(payment).toContainText("Refund due460.00 EUR");

  await sellerScreen.confirmAction("markRefundSent");
  await expect(payment).toContainText("Refund sent460.00 EUR");
  await buyerScreen.confirmAction("confirmRefund");
  await expect(payment).toContainText("Refund received460.00 EUR");
});
