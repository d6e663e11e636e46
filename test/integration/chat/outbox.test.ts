import { expect, test } from "vitest";

import { blockUser, unblockUser } from "@/services/chat/blockService";
import { openConversation } from "@/services/chat/conversationService";

import { createAccount } from "../../support/accounts";
import { createChat, enqueueText, readServerConversation, readServerMessages } from "../../support/chats";
import { startClient } from "../../support/clients";

async function readBodies(conversationId) {
  return (await readServerMessages(conversationId)).map((message) => message.body);
}

async function createFailedMessage() {
  const chat = await createChat();
  await blockUser(chat.recipient, chat.sender.userId);
  const message = await enqueueText(chat.sender, chat.conversationId, "Hello");
  await expect.poll(() => chat.sender.outbox.state.getState().messages).toMatchObject([{ status: "failed" }]);
  return { ...chat, message };
}

test("messages queued offline survive a restart and arrive once, in order", async () => {
  const { sender, conversationId } = await createChat();
  const bodies = Array.from({ length: 10 }, (_, index) => String(index + 1));
  await sender.setOnline(false);
  await Promise.all(bodies.map((body) => enqueueText(sender, conversationId, body)));
  await sender.stop();

  const restarted = await startClient(sender.account, { database: sender.database, isOnline: false });
  expect(await readBodies(conversationId)).toEqual([]);
  await restarted.setOnline(true);

  await expect.poll(() => readBodies(conversationId)).toEqual(bodies);
});

test("a resend after a lost acknowledgement changes neither the message nor the unread count", async () => {
  const { sender, recipient, conversationId } = await createChat();
  const { clientId } = await enqueueText(sender, conversationId, "Is she eating?");
  await expect
    .poll(() => readServerMessages(conversationId))
    .toMatchObject([{ isProcessed: true, translations: { de: "Frisst sie?" } }]);
  const expectedMessages = await readServerMessages(conversationId);

  await enqueueText(sender, conversationId, "Is she eating?", clientId);

  await expect.poll(() => sender.outbox.state.getState().messages).toEqual([]);
  expect(await readServerMessages(conversationId)).toEqual(expectedMessages);
  expect((await readServerConversation(conversationId)).receivedCounts[recipient.userId]).toBe(1);
});

test("a failed message holds up no other chat", async () => {
  const { sender } = await createFailedMessage();
  const otherConversationId = await openConversation(sender, (await createAccount()).id);

  await enqueueText(sender, otherConversationId, "Good morning");

  await expect.poll(() => readBodies(otherConversationId)).toEqual(["Good morning"]);
});

test("a failed message is delivered by a retry", async () => {
  const { sender, recipient, conversationId, message } = await createFailedMessage();
  await unblockUser(recipient, sender.userId);

  await sender.outbox.retryMessage(message);

  await expect.poll(() => readBodies(conversationId)).toEqual(["Hello"]);
});

test("a message of more than 4,000 characters is refused before it is queued", async () => {
  const { sender, conversationId } = await createChat();

  await expect(enqueueText(sender, conversationId, "x".repeat(4001))).rejects.toMatchObject({
    code: "messageTooLong",
  });
});
