import { expect, openChat, test } from "./fixtures";

import { FAILURE_TRIGGER } from "@hatchport/dev/translation";
import { increaseRateWindow, MAX_MESSAGES_PER_HOUR } from "@hatchport/domain";
import { updateConversationSummary } from "@hatchport/functions/chat/conversationSummary";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { getBlockRef, getConversationRef, getUserRef } from "@hatchport/functions/chat/references";
import { encodeDocument } from "@hatchport/functions/common/firestore";

import { createAccount } from "../support/accounts";
import { writeMessageHistory } from "../support/messageHistory";
import { sendText } from "../support/pages";

test("acceptance 2: a message arrives in the reader's language, with the original a tap away", async ({
  createTrader,
}) => {
  const sender = await createTrader({ language: "en" });
  const reader = await createTrader({ language: "de", country: "DE" });
  await openChat(sender, reader);

  await sendText(sender.page, "Is she eating?");

  await expect(reader.page.getByTestId("message-text")).toHaveText("Frisst sie?");
  await reader.page.getByRole("button", { name: "Original anzeigen" }).click();
  await expect(reader.page.getByTestId("message-text")).toHaveText("Is she eating?");
});

test("acceptance 3: a failed translation delivers the original", async ({ createTrader }) => {
  const sender = await createTrader({ language: "de" });
  const reader = await createTrader();
  await openChat(sender, reader);

  await sendText(sender.page, `Frisst sie gut? ${FAILURE_TRIGGER}`);

  await expect(reader.page.getByText("Translation unavailable")).toBeVisible();
  await expect(reader.page.getByTestId("message-text")).toHaveText(`Frisst sie gut? ${FAILURE_TRIGGER}`);
});

test("a trader is found whatever the case and accents, and sees the first message as unread", async ({
  createTrader,
}) => {
  const sender = await createTrader();
  const reader = await createTrader({
    displayName: `Jörg Müller${sender.id.slice(0, 4)}`,
    country: "DE",
    language: "de",
  });

  await sender.page.getByRole("button", { name: "New chat" }).click();
  await sender.page.getByRole("textbox", { name: "Search by name" }).fill(`MULLER${sender.id.slice(0, 4)}`);
  await sender.page.getByRole("button", { name: /Germany\s+Joined/ }).click();
  await sendText(sender.page, "Is she eating?");

  await expect(reader.page.getByTestId("chat-row")).toContainText("Frisst sie?");
  await expect(reader.page.getByLabel("1 ungelesene Nachricht")).toBeVisible();
});

test("a notification opens its chat, which clears the unread count", async ({ createTrader }) => {
  const sender = await createTrader();
  const { page, ...reader } = await createTrader({ language: "de" });
  await openChat(sender, reader);
  // The dev notifier delivers only what is sent after its first poll.
  await Promise.all([page.waitForRequest(/notifications\?wait=true/), page.reload()]);

  await sendText(sender.page, "Is she eating?");
  await page.getByTestId("toast").getByText("Frisst sie?").click();

  await expect(page.getByTestId("message-text")).toHaveText("Frisst sie?");
  await page.getByRole("button", { name: "Zurück" }).click();
  await expect(page.getByTestId("chat-row")).toBeVisible();
  await expect(page.getByLabel("ungelesene")).toHaveCount(0);
});

test("with auto-translate off, a single message is translated on request", async ({ createTrader }) => {
  const sender = await createTrader({ language: "de" });
  const reader = await createTrader({ autoTranslate: false });
  await openChat(sender, reader);
  await sendText(sender.page, "Frisst sie?");
  await expect(reader.page.getByTestId("message-text")).toHaveText("Frisst sie?");

  await reader.page.getByRole("button", { name: "Translate" }).click();

  await expect(reader.page.getByTestId("message-text")).toHaveText("Is she eating?");
});

test("after a change of language, older messages are translated as they come into view", async ({
  createTrader,
}) => {
  const [reader, sender] = await Promise.all([createTrader(), createAccount()]);
  const conversationId = await openChat(reader, sender);
  await writeMessageHistory(conversationId, sender.id, 1);

  await reader.page.goto("/settings");
  await reader.page.getByRole("button", { name: "Edit profile" }).click();
  await reader.page.getByRole("button", { name: "Language: English" }).click();
  await reader.page.getByRole("radio", { name: "Français" }).click();
  await reader.page.getByRole("button", { name: "Save" }).click();
  await expect(reader.page.getByRole("textbox")).toHaveCount(0);
  await reader.page.goto(`/chat/${conversationId}`);

  await expect(reader.page.getByTestId("message-text")).toHaveText("[stand-in fr] Message 1");
});

test("after a change of language, the chat list shows the last message in it", async ({ createTrader }) => {
  const [reader, sender] = await Promise.all([createTrader(), createAccount()]);
  const conversationId = await openConversation(reader.id, sender.id);
  await writeMessageHistory(conversationId, sender.id, 1);
  await updateConversationSummary(conversationId, "history-1");
  await expect(reader.page.getByTestId("chat-row")).toContainText("Message 1");

  await getUserRef(reader.id).update({ language: "fr" });

  await expect(reader.page.getByTestId("chat-row")).toContainText("[stand-in fr] Message 1");
});

test("the search in Chats matches the name of the other trader", async ({ createTrader }) => {
  const trader = await createTrader();
  await openChat(trader, await createAccount({ displayName: "Lucía Fernández" }));
  await sendText(trader.page, "Hello");
  await trader.page.getByRole("button", { name: "Back" }).click();
  await trader.page.getByTestId("chat-row").waitFor();
  const searchField = trader.page.getByRole("textbox", { name: "Search chats" });

  await searchField.pressSequentially("jonas");
  await expect(trader.page.getByText("No matches")).toBeVisible();
  await searchField.fill("FERNANDEZ");
  await expect(trader.page.getByTestId("chat-row")).toContainText("Lucía Fernández");
});

test("a draft survives leaving the chat", async ({ createTrader }) => {
  const trader = await createTrader();
  await openChat(trader, await createAccount());
  await sendText(trader.page, "Hello");
  await trader.page.getByTestId("composer").fill("Half a thought");

  await trader.page.getByRole("button", { name: "Back" }).click();
  await trader.page.getByTestId("chat-row").click();

  await expect(trader.page.getByTestId("composer")).toHaveValue("Half a thought");
});

test("the Enter that confirms an input method sends nothing", async ({ createTrader }) => {
  const trader = await createTrader();
  await openChat(trader, await createAccount());
  const composer = trader.page.getByTestId("composer");
  await composer.fill("にほん");

  await composer.dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await composer.dispatchEvent("keydown", { key: "Enter", keyCode: 229 });

  await expect(composer).toHaveValue("にほん");
  await sendText(trader.page, "日本");
  await expect(trader.page.getByTestId("message-text")).toHaveText(["日本"]);
});

test("a long press copies a message", async ({ createTrader }) => {
  const trader = await createTrader({}, { permissions: ["clipboard-read", "clipboard-write"] });
  await openChat(trader, await createAccount());
  await sendText(trader.page, "<b>1.2 Pastel</b>");
  await trader.page.getByLabel("Sent", { exact: true }).waitFor();

  await trader.page.getByTestId("message-text").hover();
  await trader.page.mouse.down();

  await expect
    .poll(() => trader.page.evaluate(() => navigator.clipboard.readText()))
    .toBe("<b>1.2 Pastel</b>");
});

test("a blocked trader's message fails, and a retry delivers it after unblocking", async ({
  createTrader,
}) => {
  const [blocker, sender] = [await createTrader(), await createTrader()];
  await openChat(blocker, sender);
  await blocker.page.getByRole("button", { name: "More" }).click();
  await blocker.page.getByRole("button", { name: "Block" }).click();
  await blocker.page.getByTestId("dialog").getByRole("button", { name: "Block" }).click();
  await expect.poll(async () => (await getBlockRef(blocker.id, sender.id).get()).exists).toBe(true);

  await sendText(sender.page, "Hello");
  await expect(sender.page.getByText("Not sent")).toBeVisible();
  await blocker.page.getByRole("button", { name: "Unblock" }).click();
  await expect.poll(async () => (await getBlockRef(blocker.id, sender.id).get()).exists).toBe(false);
  await sender.page.getByRole("button", { name: "Retry" }).click();

  await expect(blocker.page.getByTestId("message-text")).toHaveText("Hello");
});

test("a message past the hourly limit stays on the device with the cause", async ({ createTrader }) => {
  const sender = await createTrader();
  const conversationId = await openChat(sender, await createAccount());
  const rateWindows = { [sender.id]: increaseRateWindow(undefined, Date.now(), MAX_MESSAGES_PER_HOUR) };
  await getConversationRef(conversationId).update(encodeDocument({ rateWindows, updatedAt: Date.now() }));

  await sendText(sender.page, "Hello");

  await expect(sender.page.getByTestId("message")).toContainText(
    /Hello.*hourly limit\. Try again in \d+\smin/,
  );
});

test("the chat list marks a chat with a message that was not sent", async ({ createTrader }) => {
  const [sender, blocker] = await Promise.all([createTrader(), createAccount()]);
  const { page } = sender;
  await openChat(sender, blocker);
  await sendText(page, "Hello");
  await page.getByLabel("Sent", { exact: true }).waitFor();
  await getBlockRef(blocker.id, sender.id).set({});
  await sendText(page, "Are you there?");

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByTestId("chat-row")).toContainText("Not sent");
});

test("the chat list marks a chat with a message that is queued offline", async ({ createTrader }) => {
  const sender = await createTrader();
  const { page } = sender;
  await openChat(sender, await createAccount());
  await sendText(page, "Hello");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByTestId("chat-row").click();

  await page.context().setOffline(true);
  await sendText(page, "Are you there?");
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByTestId("chat-row")).toContainText("Queued");
});

test("a message that was not sent is deleted only after a confirmation", async ({ createTrader }) => {
  const [sender, blocker] = await Promise.all([createTrader(), createAccount()]);
  const { page } = sender;
  await openChat(sender, blocker);
  await getBlockRef(blocker.id, sender.id).set({});
  await sendText(page, "Hello");

  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByTestId("message-text")).toHaveText("Hello");
  await page.getByTestId("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByTestId("message-text")).toHaveCount(0);
});
