import type { DealAction, DealStatus, Language } from "@hatchport/domain";
import { expect, type Locator, type Page } from "@playwright/test";
import type { ParseKeys, TFunction } from "i18next";

import { createTextFunction } from "./texts";

/** Operates the offer and deal screens of one trader, in that trader's language. */
export class DealPage {
  readonly page: Page;
  readonly t: TFunction;
  /** The topmost sheet or confirmation. */
  readonly dialog: Locator;

  constructor({ page, language }: { page: Page; language: Language }) {
    this.page = page;
    this.t = createTextFunction(language);
    this.dialog = page.getByRole("dialog").last();
  }

  getControl(
    role: "button" | "textbox" | "radio" | "switch",
    key: ParseKeys,
    scope: Locator | Page = this.page,
  ) {
    return scope.getByRole(role, { name: this.t(key), exact: true });
  }

  async pressButton(key: ParseKeys) {
    await this.getControl("button", key).last().click();
  }

  async fillField(key: ParseKeys, text: string) {
    await this.dialog.getByLabel(this.t(key), { exact: true }).last().fill(text);
  }

  async chooseOption(key: ParseKeys) {
    await this.getControl("radio", key, this.dialog).click();
  }

  async selectOption(fieldKey: ParseKeys, optionKey: ParseKeys) {
    const name = this.t(fieldKey);
    await this.dialog.getByRole("button", { name }).first().click();
    const sheet = this.page.getByRole("dialog", { name, exact: true });
    await this.getControl("radio", optionKey, sheet).click();
    await expect(sheet).toBeHidden();
  }

  async attachFile(buttonKey: ParseKeys, file: { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.getControl("button", buttonKey, this.dialog).click();
    await (await fileChooser).setFiles(file);
  }

  async attachPdf(buffer: Buffer, name = "proof.pdf") {
    await this.attachFile("media.file", { name, mimeType: "application/pdf", buffer });
  }

  async openDealFromCard() {
    await this.page.getByRole("button", { name: this.t("offers.viewDeal") }).click();
  }

  async startAction(action: DealAction) {
    await this.pressButton(`deals.actions.${action}`);
  }

  async startMenuAction(action: DealAction) {
    await this.pressButton("common.more");
    const menu = this.page.getByRole("dialog", { name: this.t("deals.title"), exact: true });
    await this.getControl("button", `deals.actions.${action}`, menu).click();
    await expect(menu).toBeHidden();
  }

  /** Presses a button of the topmost dialog and waits until no dialog is open. */
  async submitDialog(buttonKey: ParseKeys) {
    await this.getControl("button", buttonKey, this.dialog).click();
    await expect(this.page.locator("[aria-modal]")).toHaveCount(0);
  }

  /** Starts an action and submits its confirmation or form as it is. */
  async confirmAction(action: DealAction) {
    await this.startAction(action);
    await this.submitDialog(`deals.actions.${action}`);
  }

  /** Uploads a proof of the amount that the form suggests. */
  async uploadProof(buffer: Buffer) {
    await this.startAction("uploadProof");
    await this.attachPdf(buffer);
    await expect(this.dialog.getByText("proof.pdf")).toBeVisible();
    await this.submitDialog("deals.proof.submit");
  }

  async enterTracking(carrier: string, tracking: string) {
    await this.fillField("dealFields.carrier", carrier);
    await this.fillField("dealFields.tracking", tracking);
  }

  async expectStatus(status: DealStatus) {
    const summary = this.page.getByTestId("deal-summary");
    await expect(summary.getByText(this.t(`dealStatus.${status}`), { exact: true })).toBeVisible();
  }
}

export async function openDeal(trader: { page: Page; language: Language }, dealId: string) {
  await trader.page.goto(`/deal/${dealId}`);
  await trader.page.getByTestId("deal-event").first().waitFor();
  return new DealPage(trader);
}
