import { buildMessage } from "@hatchport/dev/seed/buildMessage";
import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { processMessage } from "@hatchport/functions/chat/processMessage";
import { getBlockRef, getMessageRef } from "@hatchport/functions/chat/references";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { expect, test, vi } from "vitest";

import { createAccount } from "../../support/accounts";
import { readServerConversation } from "../../support/chats";

async function setUpTrigger(recipientOverrides = {}) {
  const sender = await createAccount();
  const recipient = await createAccount({ language: "de", ...recipientOverrides });
  const conversationId = await openConversation(sender.id, recipient.id);
  const ports = { ...createDevServerPorts(), notifier: { send: vi.fn(async () => {}) } };

  /** The emulator's trigger skips a message that is created as processed, so only the test processes it. */
  async function storeMessage(overrides = {}) {
    const message = buildMessage(conversationId, sender.id, overrides);
    const flags = { isCounted: false, isProcessed: false };
    await getMessageRef(conversationId, message.id).set(encodeDocument(message));
    await getMessageRef(conversationId, message.id).update(flags);
    return { ...message, ...flags };
  }

  return { sender, recipient, conversationId, ports, storeMessage };
}

test("a trigger that runs three times at once counts and notifies once", async () => {
  const { recipient, conversationId, ports, storeMessage } = await setUpTrigger();
  const message = await storeMessage();

  await Promise.all([1, 2, 3].map(() => processMessage(ports, message)));

  expect((await readServerConversation(conversationId)).receivedCounts[recipient.id]).toBe(1);
  expect(ports.notifier.send).toHaveBeenCalledTimes(1);
});

test("each message but a deal step counts towards its sender's rate limit", async () => {
  const { sender, conversationId, ports, storeMessage } = await setUpTrigger();

  for (const overrides of [{ id: "first" }, { id: "second" }, { id: "step", dealEventType: "shipped" }])
    await processMessage(ports, await storeMessage(overrides));

  expect((await readServerConversation(conversationId)).rateWindows).toEqual({
    [sender.id]: { count: 2, expiresAt: expect.any(Number) },
  });
});

test("triggers that run out of order leave the newest message as the preview", async () => {
  const { conversationId, ports, storeMessage } = await setUpTrigger();
  const older = await storeMessage({ id: "older", sentAt: Date.now() - 1000 });
  const newer = await storeMessage({ id: "newer" });

  await processMessage(ports, newer);
  await processMessage(ports, older);

  expect((await readServerConversation(conversationId)).lastMessage?.id).toBe("newer");
});

test("the chat list shows the original while a slow translation is running", async () => {
  const { conversationId, ports, storeMessage } = await setUpTrigger();
  const translator = { translate: () => new Promise<string>(() => {}) };

  void processMessage({ ...ports, translator }, await storeMessage());

  await expect
    .poll(async () => (await readServerConversation(conversationId)).lastMessage?.body)
    .toBe("Is she eating?");
  expect((await readServerConversation(conversationId)).lastMessage?.translationFailed).toBeUndefined();
});

test("a notification is in the recipient's language", async () => {
  const { sender, recipient, conversationId, ports, storeMessage } = await setUpTrigger();

  await processMessage(ports, await storeMessage());

  expect(ports.notifier.send).toHaveBeenCalledWith(
    recipient.id,
    sender.displayName,
    "Frisst sie?",
    `/chat/${conversationId}`,
  );
});

test("a recipient who turned notifications off gets none", async () => {
  const { ports, storeMessage } = await setUpTrigger({ notificationsEnabled: false });

  await processMessage(ports, await storeMessage());

  expect(ports.notifier.send).not.toHaveBeenCalled();
});

test("a recipient gets no notification from a trader they blocked", async () => {
  const { sender, recipient, ports, storeMessage } = await setUpTrigger();
  await getBlockRef(recipient.id, sender.id).set({ createdAt: new Date() });

  await processMessage(ports, await storeMessage());

  expect(ports.notifier.send).not.toHaveBeenCalled();
});
