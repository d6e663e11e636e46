import { decodeDocument, type Conversation, type Message } from "@hatchport/domain";
import type { TraderAccount } from "@hatchport/dev/seed/traders";
import { getConversationRef } from "@hatchport/functions/chat/references";

import { openConversation } from "@/services/chat/conversationService";

import { createClient, type Client } from "./clients";

/** Signs in an English sender and a German recipient who have a conversation. */
export async function createChat(recipientOverrides: Partial<TraderAccount> = {}) {
  const [sender, recipient] = await Promise.all([
    createClient(),
    createClient({ language: "de", ...recipientOverrides }),
  ]);
  return { sender, recipient, conversationId: await openConversation(sender, recipient.userId) };
}

export function enqueueText(client: Client, conversationId: string, body: string, clientId?: string) {
  return client.outbox.enqueueMessage(
    conversationId,
    { kind: "text", body },
    client.account.language,
    clientId,
  );
}

export async function readServerMessages(conversationId: string) {
  const { docs } = await getConversationRef(conversationId).collection("messages").orderBy("sentAt").get();
  return docs.map(decodeDocument<Message>);
}

export async function readServerConversation(conversationId: string) {
  return decodeDocument<Conversation>(await getConversationRef(conversationId).get());
}
