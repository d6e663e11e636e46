import { NEW_CONVERSATION_LIMIT } from "@hatchport/functions/chat/openConversation";
import { MESSAGE_TRANSLATION_LIMIT } from "@hatchport/functions/chat/translateMessages";
import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { expect, test } from "vitest";

import { blockUser } from "@/services/chat/blockService";
import { openConversation } from "@/services/chat/conversationService";
import { MessageFeed } from "@/services/chat/messageFeed";

import { createAccount } from "../../support/accounts";
import { createChat } from "../../support/chats";
import { createClient } from "../../support/clients";
import { writeMessageHistory } from "../../support/messageHistory";

test("a blocked trader cannot open a conversation", async () => {
  const [blocker, blocked] = await Promise.all([createClient(), createClient()]);
  await blockUser(blocker, blocked.userId);

  await expect(openConversation(blocked, blocker.userId)).rejects.toMatchObject({ code: "blocked" });
});

test("a conversation with an unknown user is refused", async () => {
  await expect(openConversation(await createClient(), "unknown")).rejects.toMatchObject({ code: "notFound" });
});

test("a new conversation past the hourly limit is refused", async () => {
  const client = await createClient();
  await enforceRateLimit(client.userId, NEW_CONVERSATION_LIMIT, NEW_CONVERSATION_LIMIT.maxPerHour);

  await expect(openConversation(client, (await createAccount()).id)).rejects.toMatchObject({
    code: "rateLimited",
  });
});

test("a translation on demand past the hourly limit is refused", async () => {
  const { sender, recipient, conversationId } = await createChat();
  await writeMessageHistory(conversationId, sender.userId, 1);
  await enforceRateLimit(recipient.userId, MESSAGE_TRANSLATION_LIMIT, MESSAGE_TRANSLATION_LIMIT.maxPerHour);

  const request = new MessageFeed(recipient, conversationId).translateMessages(["history-1"], "de");

  await expect(request).rejects.toMatchObject({ code: "rateLimited" });
});

test("an outsider cannot have messages translated", async () => {
  const { sender, conversationId } = await createChat();
  await writeMessageHistory(conversationId, sender.userId, 1);

  const request = new MessageFeed(await createClient(), conversationId).translateMessages(
    ["history-1"],
    "de",
  );

  await expect(request).rejects.toMatchObject({ code: "forbidden" });
});
