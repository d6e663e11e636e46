import { expect, openChat, test } from "./fixtures";

import { getConversationRef } from "@hatchport/functions/chat/references";

import { createAccount } from "../support/accounts";
import { reconnectBackend, sendText, signIn } from "../support/pages";
import { APP_URL } from "../support/webApp";

/** Fails every request except those for the app's own files, which a phone has installed. */
function disconnectBackend(page) {
  return page.context().route(
    (url) => url.origin !== APP_URL,
    (route) => route.abort(),
  );
}

/** Reads from top to bottom, because the list recycles its elements out of document order. */
function readMessageTexts(page) {
  return page
    .getByTestId("message-text")
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

test("acceptance 9: a message sent offline is queued, then delivered once", async ({ createTrader }) => {
  const [sender, reader] = [await createTrader(), await createTrader()];
  await openChat(sender, reader);
  await sender.page.context().setOffline(true);

  await sendText(sender.page, "Is she eating?");
  await expect(sender.page.getByLabel("Queued")).toBeVisible();
  await sender.page.context().setOffline(false);

  await expect(sender.page.getByLabel("Sent", { exact: true })).toBeVisible();
  await expect(sender.page.getByTestId("message-text")).toHaveText(["Is she eating?"]);
  await expect(reader.page.getByTestId("message-text")).toHaveText(["Is she eating?"]);
});

test("ten queued messages stay below the history across a restart, then arrive in order", async ({
  createTrader,
}) => {
  const viewport = { width: 360, height: 1100 };
  const [sender, reader] = [await createTrader({}, { viewport }), await createTrader({}, { viewport })];
  await openChat(sender, reader);
  await sendText(reader.page, "Hello");
  await expect(sender.page.getByTestId("message-text")).toHaveText(["Hello"]);
  const bodies = Array.from({ length: 10 }, (_, index) => String(index + 1));

  await disconnectBackend(sender.page);
  for (const body of bodies) await sendText(sender.page, body);
  await expect(sender.page.getByLabel("Queued")).toHaveCount(10);
  await sender.page.reload();
  await expect.poll(() => readMessageTexts(sender.page)).toEqual(["Hello", ...bodies]);
  await reconnectBackend(sender.page);

  await expect(sender.page.getByLabel("Sent", { exact: true })).toHaveCount(10);
  for (const { page } of [sender, reader])
    await expect.poll(() => readMessageTexts(page)).toEqual(["Hello", ...bodies]);
});

test("a cold start opens signed in on the stored chats while the network hangs", async ({ createTrader }) => {
  const trader = await createTrader();
  await openChat(trader, await createAccount());
  await sendText(trader.page, "Hello");
  await trader.page.getByRole("button", { name: "Back" }).click();
  await expect(trader.page.getByTestId("chat-row")).toContainText("Hello");

  await trader.page.context().route(
    (url) => url.origin !== APP_URL,
    () => {},
  );
  await trader.page.reload();

  // Firebase Auth waits 30 s for an unanswered request, so a start that depends on it fails here.
  await expect(trader.page.getByTestId("chat-row")).toContainText("Hello", { timeout: 20_000 });
});

test("stored chats stay when Firestore reports an empty cache", async ({ createTrader }) => {
  const trader = await createTrader();
  await openChat(trader, await createAccount());
  await sendText(trader.page, "Hello");
  await trader.page.getByRole("button", { name: "Back" }).click();
  await trader.page.getByTestId("chat-row").click();
  await expect(trader.page.getByLabel("Sent", { exact: true })).toBeVisible();
  await disconnectBackend(trader.page);
  // Without the backend the chat opens from SQLite, which shows that the history has been stored.
  await trader.page.getByRole("button", { name: "Back" }).click();
  await trader.page.getByTestId("chat-row").click();
  await expect(trader.page.getByLabel("Sent", { exact: true })).toBeVisible();

  const offlineModeLog = trader.page.waitForEvent("console", (entry) =>
    entry.text().includes("offline mode"),
  );
  await trader.page.goto("/");
  await offlineModeLog;

  await trader.page.getByTestId("chat-row").click();
  await expect(trader.page.getByTestId("message-text")).toHaveText(["Hello"]);
});

test("the next user of a device neither sees nor sends the previous user's queued message", async ({
  createTrader,
}) => {
  const [first, second] = await Promise.all([createTrader(), createAccount()]);
  const { page } = first;
  const conversationId = await openChat(first, second);
  await page.context().setOffline(true);
  await sendText(page, "Private");
  await expect(page.getByLabel("Queued")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByTestId("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("Welcome back")).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, second);
  await page.getByRole("button", { name: "New chat" }).click();
  await page.getByRole("textbox", { name: "Search by name" }).fill(first.displayName);
  await page.getByTestId("trader-result").click();
  await sendText(page, "Hello");

  await expect(page.getByLabel("Sent", { exact: true })).toBeVisible();
  await expect(page.getByTestId("message-text")).toHaveText(["Hello"]);
  expect((await getConversationRef(conversationId).collection("messages").get()).size).toBe(1);
});

test("a message queued in a second tab is sent after that tab closes", async ({ createTrader }) => {
  const trader = await createTrader();
  const conversationId = await openChat(trader, await createAccount());
  const secondTab = await trader.page.context().newPage();
  await secondTab.goto(`/chat/${conversationId}`);
  await secondTab.getByTestId("message-list").waitFor();
  await trader.page.context().setOffline(true);
  await sendText(secondTab, "From the second tab");
  await expect(secondTab.getByLabel("Queued")).toBeVisible();

  await secondTab.close();
  await trader.page.context().setOffline(false);

  await expect(trader.page.getByLabel("Sent", { exact: true })).toBeVisible();
  await expect(trader.page.getByTestId("message-text")).toHaveText(["From the second tab"]);
});

test("a second tab takes over the database when the first closes", async ({ createTrader }) => {
  const trader = await createTrader();
  const conversationId = await openChat(trader, await createAccount());
  const secondTab = await trader.page.context().newPage();
  await secondTab.goto(`/chat/${conversationId}`);
  await secondTab.getByTestId("message-list").waitFor();

  await trader.page.close();
  await sendText(secondTab, "Still here");

  await expect(secondTab.getByLabel("Sent", { exact: true })).toBeVisible();
});
