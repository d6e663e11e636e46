import { buildMessage } from "@hatchport/dev/seed/buildMessage";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { expect, test } from "vitest";

import { MESSAGE_PAGE_SIZE } from "@/services/chat/messageQueries";
import { MAX_LISTENER_SIZE } from "@/services/chat/recentMessages";
import { StoredMessages } from "@/services/chat/storedMessages";

import { createChat, enqueueText } from "../../support/chats";
import { listBodies, startFeed } from "../../support/messageFeeds";
import { writeMessageHistory } from "../../support/messageHistory";

/** Returns a chat whose history the recipient has opened and closed. */
async function createStoredChat(messageCount) {
  const chat = await createChat();
  await writeMessageHistory(chat.conversationId, chat.sender.userId, messageCount);
  const { getMessages, getBodies, stopFeed } = startFeed(chat.recipient, chat.conversationId);
  await expect.poll(getBodies).toContain(`Message ${messageCount}`);
  stopFeed();
  return { ...chat, messages: getMessages() };
}

test("a received message is readable offline in a chat that was never opened", async () => {
  const { sender, recipient, conversationId } = await createChat();
  await enqueueText(sender, conversationId, "Is she eating?");
  const storedMessages = new StoredMessages(recipient.store, conversationId);
  await expect.poll(() => storedMessages.loadMessages()).toMatchObject([{ isProcessed: true }]);
  await recipient.setOnline(false);

  const { getMessages } = startFeed(recipient, conversationId);

  await expect.poll(getMessages).toMatchObject([{ translations: { de: "Frisst sie?" } }]);
});

test("a reopened chat adds new messages to the stored page", async () => {
  const { sender, recipient, conversationId } = await createStoredChat(50);
  await enqueueText(sender, conversationId, "New");
  await expect.poll(() => sender.outbox.state.getState().messages).toEqual([]);

  const { getBodies } = startFeed(recipient, conversationId);

  await expect.poll(getBodies).toEqual([...listBodies("Message", 50).slice(-MESSAGE_PAGE_SIZE), "New"]);
});

test.each([3, 50])("a message that committed late among %i stored ones is found", async (messageCount) => {
  const { sender, recipient, conversationId, messages } = await createStoredChat(messageCount);
  const fields = { id: "late", body: "Late", sentAt: messages.at(-1).sentAt - 1 };
  await getMessageRef(conversationId, "late").set(
    encodeDocument(buildMessage(conversationId, sender.userId, fields)),
  );

  const { getBodies } = startFeed(recipient, conversationId);

  await expect.poll(getBodies).toEqual(messages.map(({ body }) => body).toSpliced(-1, 0, "Late"));
});

test("every message of a burst that replaces the listener gets its translation", async () => {
  const { sender, recipient, conversationId } = await createChat();
  const { getMessages } = startFeed(recipient, conversationId);
  const bodies = listBodies("This is the photo number", 3 * MAX_LISTENER_SIZE);

  for (const body of bodies) await enqueueText(sender, conversationId, body);

  const expected = bodies.map((body) => ({ body, translations: { de: `[stand-in de] ${body}` } }));
  await expect.poll(getMessages).toMatchObject(expected);
});

test("a message that leaves the newest page unprocessed does not stay stored", async () => {
  const { sender, recipient, conversationId, messages } = await createStoredChat(MESSAGE_PAGE_SIZE);
  const storedMessages = new StoredMessages(recipient.store, conversationId);
  await storedMessages.saveMessages([{ ...messages[0], isProcessed: false }]);

  await enqueueText(sender, conversationId, "New");

  await expect
    .poll(async () => (await storedMessages.loadMessages()).map(({ body }) => body))
    .toEqual([...listBodies("Message", MESSAGE_PAGE_SIZE).slice(1), "New"]);
});

test("a translation on demand is stored on the device", async () => {
  const { recipient, conversationId } = await createStoredChat(3);
  const { feed, getBodies } = startFeed(recipient, conversationId);
  await expect.poll(getBodies).toHaveLength(3);

  await feed.translateMessages(["history-1"], "fr");

  const [stored] = await new StoredMessages(recipient.store, conversationId).loadMessages();
  expect(stored.translations.fr).toContain("stand-in fr");
});
