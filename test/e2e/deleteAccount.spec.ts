import { SEED_PASSWORD } from "@hatchport/dev/seed/traders";
import { requestAccountDeletion } from "@hatchport/functions/accounts/requestDeletion";
import type { Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { openDeal } from "../support/dealPage";
import { createDeal } from "../support/deals";
import { sendText } from "../support/pages";
import { expect, openChat, test } from "./fixtures";

async function submitPassword(page: Page, password: string) {
  await page.getByRole("textbox", { name: "Confirm with your password" }).fill(password);
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
}

test("deleting an account needs the password, and leaves the chat under “Deleted user”", async ({
  createTrader,
}) => {
  const [seller, buyer] = await Promise.all([createTrader(), createTrader()]);
  await createDeal(seller.id, buyer.id, { status: "agreed" });
  await openChat(buyer, seller);
  await sendText(buyer.page, "Is she eating?");
  await expect(seller.page.getByTestId("message-text")).toHaveText("Is she eating?");
  await buyer.page.goto("/settings");
  await buyer.page.getByRole("button", { name: "Delete account" }).click();
  await expect(buyer.page.getByText("Deals affected: 1")).toBeVisible();

  await submitPassword(buyer.page, "wrong-password");
  await expect(buyer.page.getByText("This password is wrong.")).toBeVisible();
  await submitPassword(buyer.page, SEED_PASSWORD);

  await expect(buyer.page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await expect(seller.page.getByText("Deleted user").first()).toBeVisible();
  await expect(seller.page.getByTestId("message-list")).toContainText("Deal cancelled: account deleted");
  await expect(seller.page.getByTestId("message-text")).toHaveText("Is she eating?");
});

test("a seller closes a shipped deal as completed after the buyer deleted their account", async ({
  createTrader,
}) => {
  const [seller, buyer] = [await createTrader(), await createAccount()];
  const screen = await openDeal(seller, (await createDeal(seller.id, buyer.id, { status: "shipped" })).id);
  await requestAccountDeletion(buyer.id, Date.now());

  await screen.confirmAction("completeDeal");

  await screen.expectStatus("completed");
});
