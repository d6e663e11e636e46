import "../support/environment";

import { SEED_PASSWORD, type TraderAccount } from "@hatchport/dev/seed/traders";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import type { Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { createItem } from "../support/items";
import { signIn } from "../support/pages";
import { expect, test } from "./fixtures";
import { chooseFiles, getButton, getItemCards, openInventory } from "./inventoryPages";
import { auditScreen } from "./screenAudit";

const LISTEN_CHANNEL_URL = /Firestore\/Listen\/channel/;
const ALL_READS = /addTarget/;
const ALL_QUERIES = /structuredQuery/;

/** Moves the page's Firestore reads that match `targetPattern` to a path that no security rule allows. */
async function denyReads(page: Page, targetPattern: RegExp) {
  await page.route(LISTEN_CHANNEL_URL, (route) => {
    const fields = new URLSearchParams(route.request().postData() ?? "");
    const targets = [...fields].filter(([, value]) => targetPattern.test(value));
    if (targets.length === 0) return route.continue();
    for (const [name, value] of targets)
      fields.set(name, value.replace("/documents", "/documents/denied/denied"));
    return route.continue({ postData: fields.toString() });
  });
}

async function submitCredentials(page: Page, { email }: TraderAccount) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(SEED_PASSWORD);
  await getButton(page, "Sign in").click();
}

function getLoadFailure(page: Page) {
  return page.getByRole("heading", { name: "Couldn't load this" });
}

let account: TraderAccount;

test.beforeEach(async ({ page }) => {
  [account] = await Promise.all([createAccount(), page.goto("/")]);
});

test("each screen whose read fails says so and is accessible", async ({ page }) => {
  const conversationId = await openConversation(account.id, (await createAccount()).id);
  await denyReads(page, ALL_QUERIES);
  await signIn(page, account);

  await auditScreen("Chats", getLoadFailure(page));
  await getButton(page, "New chat").click();
  await page.getByRole("textbox", { name: "Search by name" }).fill("Jonas");
  await auditScreen("New chat", getLoadFailure(page));
  for (const path of ["/inventory", "/blocked-users", `/trader/${account.id}`, `/chat/${conversationId}`]) {
    await page.goto(path);
    await auditScreen(path, getLoadFailure(page));
  }
});

test("the import preview reports a failed read of the inventory", async ({ page }) => {
  await denyReads(page, ALL_QUERIES);
  await signIn(page, account);
  await page.goto("/import-inventory");

  const buffer = Buffer.from("Species,Price\nBall Python,250\n");
  await chooseFiles(page, "Choose a file", [{ name: "animals.csv", mimeType: "text/csv", buffer }]);

  await expect(getLoadFailure(page)).toBeVisible();
});

test("the editor reports a failed read of the private note, and opens once it succeeds", async ({ page }) => {
  await Promise.all([createItem(account.id), denyReads(page, /itemNotes/)]);
  await signIn(page, account);
  await openInventory(page);
  await getItemCards(page).click();
  await getButton(page, "Edit").click();
  await expect(getLoadFailure(page)).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByRole("textbox", { name: "Species" })).toHaveValue("Ball Python");
});

test("a read that the server never answers is reported as slow", async ({ page }) => {
  await signIn(page, account);
  await page.getByText("No conversations yet").waitFor();
  await page.route(LISTEN_CHANNEL_URL, () => {});
  await page.clock.install();
  await page.goto("/item/unknown");
  await auditScreen("the loading item", page.getByRole("progressbar"));

  await page.clock.fastForward("00:10");

  await expect(page.getByText("This is taking longer than usual")).toBeVisible();
});

test.describe("without a readable profile", () => {
  test.beforeEach(async ({ page }) => {
    await denyReads(page, ALL_READS);
    await submitCredentials(page, account);
    await page.getByText("Couldn't load your profile").waitFor();
  });

  test("signing in continues once the read succeeds", async ({ page }) => {
    await page.unrouteAll();

    await expect(page.getByText("No conversations yet")).toBeVisible();
  });

  test("the user can sign out after a restart", async ({ page }) => {
    await page.reload();
    await auditScreen("the unavailable profile", page.getByText("Couldn't load your profile"));

    await getButton(page, "Sign out").click();

    await expect(page.getByText("Welcome back")).toBeVisible();
  });
});

test("the crash screen is accessible, and its retry opens a database that had failed", async ({ page }) => {
  // expo-sqlite sends each of its commands to a worker.
  const postMessage = await page.evaluateHandle(() => Worker.prototype.postMessage);
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("Storage is unavailable");
    };
  });
  await submitCredentials(page, account);
  await auditScreen("the crash screen", page.getByText("Hatchport hit a problem"));

  await postMessage.evaluate((original) => {
    Worker.prototype.postMessage = original;
  });
  await getButton(page, "Retry").click();

  await expect(page.getByText("No conversations yet")).toBeVisible();
});
