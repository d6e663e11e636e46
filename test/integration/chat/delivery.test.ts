import { FAILURE_TRIGGER } from "@hatchport/dev/translation";
import { expect, test } from "vitest";

import { updateProfile } from "@/services/account/profileService";
import { blockUser, unblockUser } from "@/services/chat/blockService";
import { listChats, openConversation } from "@/services/chat/conversationService";
import { recordSeenPosition } from "@/services/chat/readMarkerService";

import { createChat, enqueueText, readServerConversation, readServerMessages } from "../../support/chats";
import { createClient, startClient } from "../../support/clients";

async function createChatWithMessage(recipientOverrides = {}, body = "Is she eating?") {
  const chat = await createChat(recipientOverrides);
  await enqueueText(chat.sender, chat.conversationId, body);
  await expect.poll(() => readServerMessages(chat.conversationId)).toMatchObject([{ isProcessed: true }]);
  await expect.poll(() => listChats(chat.recipient, "", 10)).toHaveLength(1);
  return chat;
}

test("the recipient's chat list shows the translated message as unread", async () => {
  const { recipient } = await createChatWithMessage();

  await expect
    .poll(() => listChats(recipient, "", 10))
    .toMatchObject([{ unreadCount: 1, lastMessage: { translations: { de: "Frisst sie?" } } }]);
});

test("a translator failure sets the flag and keeps the original", async () => {
  const body = `Hello ${FAILURE_TRIGGER}`;
  const { conversationId } = await createChatWithMessage({}, body);

  expect(await readServerMessages(conversationId)).toMatchObject([{ body, translationFailed: true }]);
});

test("nothing is translated for a recipient who turned auto-translate off", async () => {
  const { conversationId } = await createChatWithMessage({ autoTranslate: false });

  const [message] = await readServerMessages(conversationId);
  expect(message.translations).toEqual({});
});

test("a chat read offline is marked as read on the user's other device after a restart", async () => {
  const { recipient, conversationId } = await createChatWithMessage();
  await recipient.setOnline(false);
  await recordSeenPosition(recipient, conversationId, Date.now());
  await expect.poll(() => listChats(recipient, "", 10)).toMatchObject([{ unreadCount: 0 }]);
  await recipient.stop();

  await startClient(recipient.account, { database: recipient.database });
  const otherDevice = await startClient(recipient.account);

  await expect.poll(() => listChats(otherDevice, "", 10)).toMatchObject([{ unreadCount: 0 }]);
});

test("a message that was seen before the server counted it does not become unread", async () => {
  const { sender, recipient, conversationId } = await createChat();
  await recordSeenPosition(recipient, conversationId, Number.MAX_SAFE_INTEGER);

  await enqueueText(sender, conversationId, "Hello");

  await expect.poll(() => listChats(recipient, "", 10)).toMatchObject([{ unreadCount: 0 }]);
});

test("a blocked trader's chat is hidden until they are unblocked", async () => {
  const { sender, recipient } = await createChatWithMessage();

  await blockUser(recipient, sender.userId);
  await expect.poll(() => listChats(recipient, "", 10)).toEqual([]);

  await unblockUser(recipient, sender.userId);
  await expect.poll(() => listChats(recipient, "", 10)).toHaveLength(1);
});

test("a renamed trader is found in Chats under the new name", async () => {
  const { sender, recipient } = await createChatWithMessage();

  await updateProfile(sender, { displayName: "Żółw Reptiles" });

  await expect.poll(() => listChats(recipient, "ZOLW", 10)).toHaveLength(1);
});

test("two traders who open a chat with each other at once get the same conversation", async () => {
  const [first, second] = await Promise.all([createClient(), createClient()]);

  const ids = await Promise.all([
    openConversation(first, second.userId),
    openConversation(second, first.userId),
  ]);

  expect(ids[0]).toBe(ids[1]);
  expect((await readServerConversation(ids[0])).memberIds).toHaveLength(2);
});
