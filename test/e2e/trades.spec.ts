import { DealPage } from "../support/dealPage";
import { createItem, readItem } from "../support/items";
import { openExportedRecord } from "../support/record";
import { createPdf } from "../support/sampleFiles";
import { expect, openChat, test } from "./fixtures";

test("a trade runs from listing to completion between English and German", async ({ createTrader }) => {
  const seller = await createTrader({ language: "de", country: "DE" });
  const buyer = await createTrader();
  const [sellerScreen, buyerScreen] = [new DealPage(seller), new DealPage(buyer)];
  const item = await createItem(seller.id);
  await openChat(seller, buyer);

  await test.step("the seller shares a listing", async () => {
    await sellerScreen.pressButton("attachments.attach");
    await sellerScreen.pressButton("attachments.shareItem");
    await seller.page.getByTestId("item-card").click();
    await expect(buyer.page.getByTestId("listing-card")).toContainText("250.00 EUR");
  });

  await test.step("the buyer's offer arrives with its note translated", async () => {
    await buyerScreen.pressButton("attachments.makeOffer");
    await buyerScreen.fillField("record.unitPrice", "200");
    await buyerScreen.fillField("dealFields.note", "Is she eating?");
    await buyerScreen.submitDialog("offers.send");
    const card = seller.page.getByTestId("offer-card");
    await expect(card).toContainText(/200,00 EUR.*Frisst sie\?/);
    await sellerScreen.pressButton("translation.showOriginal");
    await expect(card).toContainText("Is she eating?");
  });

  await test.step("the buyer accepts a counter-offer", async () => {
    await sellerScreen.startAction("counterOffer");
    await sellerScreen.fillField("record.unitPrice", "225,50");
    await sellerScreen.submitDialog("offers.send");
    await expect(buyer.page.getByTestId("offer-changes")).toContainText("200.00 EUR→ 225.50 EUR");
    await buyerScreen.confirmAction("acceptOffer");
    for (const screen of [sellerScreen, buyerScreen]) {
      await screen.openDealFromCard();
      await screen.expectStatus("agreed");
    }
  });

  await test.step("the deal is paid, shipped and delivered", async () => {
    await buyerScreen.uploadProof(createPdf());
    await sellerScreen.confirmAction("acknowledgeProof");
    await sellerScreen.startAction("addShipment");
    await sellerScreen.enterTracking("DHL", "JD014600003");
    await sellerScreen.submitDialog("deals.shipping.submit");
    await buyerScreen.confirmAction("confirmDelivery");
  });

  await sellerScreen.expectStatus("completed");
  expect(await readItem(item.id)).toMatchObject({ status: "sold", quantity: 0 });
});

test("cross-border trade", async ({ createTrader }) => {
  const seller = await createTrader({ language: "de", country: "DE" }, { timezoneId: "Europe/Berlin" });
  const buyer = await createTrader({ language: "ja", country: "JP" }, { timezoneId: "Asia/Tokyo" });
  const [sellerScreen, buyerScreen] = [new DealPage(seller), new DealPage(buyer)];
  const autoCompletionNotice = buyer.page.getByText("に自動で完了します");
  await createItem(seller.id, { priceMinor: 125_000 });
  await openChat(seller, buyer);

  await test.step("the seller offers an animal with a shipping cost and a deposit", async () => {
    await sellerScreen.pressButton("attachments.attach");
    await sellerScreen.pressButton("attachments.makeOffer");
    await sellerScreen.pressButton("offers.add.ownItems");
    await seller.page.getByTestId("item-card").click();
    await seller.page.getByRole("button", { name: "(1)" }).click();
    await sellerScreen.pressButton("offers.line.cost");
    await sellerScreen.fillField("offers.line.cost", "Luftfracht");
    await sellerScreen.fillField("dealFields.amount", "350");
    await sellerScreen.getControl("switch", "dealFields.deposit").check();
    await seller.page.getByRole("button", { name: "25%" }).click();
    await sellerScreen.fillField("dealFields.balanceDueOn", "2099-03-01");
    await sellerScreen.fillField("dealFields.note", "Danke!");
    await sellerScreen.submitDialog("offers.send");
    await expect(buyer.page.getByTestId("offer-card")).toContainText(
      /1,600.00 EUR.*400.00 EUR.*2099年3月1日.*ありがとうございます/,
    );
  });

  await test.step("the buyer accepts and says where to ship", async () => {
    await buyerScreen.confirmAction("acceptOffer");
    for (const screen of [sellerScreen, buyerScreen]) await screen.openDealFromCard();
    await buyerScreen.startAction("setDeliveryDetails");
    await buyerScreen.fillField("deals.deliveryDetails.title", "成田空港 貨物地区 3");
    await buyerScreen.submitDialog("common.save");
    await expect(seller.page.getByText("成田空港 貨物地区 3")).toBeVisible();
  });

  await test.step("the deposit leaves the balance due", async () => {
    await buyerScreen.uploadProof(createPdf(100));
    await sellerScreen.confirmAction("acknowledgeProof");
    await expect(buyer.page.getByTestId("paid-amount")).toHaveText("400.00 EUR");
    await expect(seller.page.getByTestId("due-amount")).toHaveText("1.200,00 EUR");
    await buyerScreen.expectStatus("agreed");
  });

  await test.step("the balance pays the deal", async () => {
    await buyerScreen.uploadProof(createPdf(200));
    await sellerScreen.confirmAction("acknowledgeProof");
    await buyerScreen.expectStatus("paid");
    await expect(buyer.page.getByTestId("paid-amount")).toHaveText("1,600.00 EUR");
  });

  await test.step("both parties list papers", async () => {
    await sellerScreen.startAction("addPaper");
    await sellerScreen.fillField("dealFields.number", "E-0421/27");
    await sellerScreen.fillField("dealFields.expiresOn", "2099-12-31");
    await sellerScreen.attachPdf(createPdf(300), "permit.pdf");
    await expect(sellerScreen.dialog).toContainText("permit.pdf");
    await sellerScreen.submitDialog("common.save");
    await expect(buyer.page.getByTestId("paper")).toContainText(/提出済み.*E-0421\/27/);
    await buyerScreen.startAction("addPaper");
    await buyerScreen.selectOption("dealFields.paper", "paperKinds.importPermit");
    await buyerScreen.chooseOption("dealRoles.buyer");
    await buyerScreen.submitDialog("common.save");
    await expect(seller.page.getByTestId("paper")).toContainText(["Liegt vor", "Offen"]);
  });

  await test.step("shipping with an open paper asks first", async () => {
    await sellerScreen.startAction("addShipment");
    await sellerScreen.enterTracking("Lufthansa Cargo", "020-12345675");
    await sellerScreen.pressButton("deals.shipping.submit");
    await expect(seller.page.getByTestId("dialog")).toContainText(sellerScreen.t("paperKinds.importPermit"));
    await sellerScreen.submitDialog("deals.papers.shipAnyway");
    await expect(autoCompletionNotice).toBeVisible();
  });

  await test.step("a problem report stops the automatic completion", async () => {
    await buyerScreen.startAction("reportProblem");
    await buyerScreen.chooseOption("problemKinds.notAsDescribed");
    const buffer = await buyer.page.screenshot();
    await buyerScreen.attachFile("media.grid.add", { name: "box.png", mimeType: "image/png", buffer });
    const photoName = buyerScreen.t("media.grid.photo", { position: 1 });
    await expect(buyerScreen.dialog.getByRole("button", { name: photoName, exact: true })).toBeVisible();
    await buyerScreen.fillField("dealFields.description", "<b>尾</b>に傷があります");
    await buyerScreen.submitDialog("deals.problem.submit");
    const report = seller.page.getByRole("alert");
    await expect(report).toContainText(sellerScreen.t("problemKinds.notAsDescribed"));
    await expect(report.locator("img")).toHaveJSProperty("naturalWidth", 360);
    await expect(autoCompletionNotice).toBeHidden();
  });

  await test.step("the buyer withdraws the report and confirms", async () => {
    await buyerScreen.startAction("withdrawProblem");
    await expect(autoCompletionNotice).toBeVisible();
    await buyerScreen.confirmAction("confirmDelivery");
    for (const screen of [sellerScreen, buyerScreen]) await screen.expectStatus("completed");
  });

  await test.step("both records show the fingerprint of the deal screen", async () => {
    const fingerprint = await seller.page.getByTestId("fingerprint").innerText();
    expect(fingerprint).toMatch(/^([0-9A-F]{4}\s?){8}$/);
    for (const { page, t } of [sellerScreen, buyerScreen]) {
      const record = (await openExportedRecord(page, t("record.export"))).locator("body");
      for (const text of [t("record.title"), fingerprint, "E-0421/27", "<b>尾</b>に傷があります"]) {
        await expect(record).toContainText(text);
      }
    }
  });
});
