import { expect, test } from "vitest";

import { listChats, openConversation } from "@/services/chat/conversationService";

import { createClient } from "../../support/clients";

test("the recipient's chat list shows the translated message as unread", async () => {
  const [sender, recipient] = await Promise.all([createClient(), createClient({ language: "de" })]);
  const conversationId = await openConversation(sender, recipient.userId);

  await sender.outbox.enqueueMessage(conversationId, { kind: "text", body: "Is she eating?" }, "en");

  await expect
    .poll(() => listChats(recipient, "", 10))
    .toMatchObject([{ unreadCount: 1, lastMessage: { translations: { de: "Frisst sie?" } } }]);
});
