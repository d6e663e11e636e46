import {
  getConversationId,
  getOtherMemberId,
  toMessagePreview,
  toTraderSummary,
  type Conversation,
  type Message,
} from "@hatchport/domain";
import { getConversationRef, getMessageRef, getUserRef } from "@hatchport/functions/chat/references";
import { encodeDocument, getDatabase } from "@hatchport/functions/common/firestore";

import { buildMessage } from "./buildMessage";
import { CONVERSATION_SCRIPTS, type ConversationScript, type SeedTraderId } from "./conversationScripts";
import { SEED_TRADERS } from "./traders";

const HOUR_MS = 3_600_000;

function buildMessages(conversationId: string, { lines }: ConversationScript, now: number): Message[] {
  return lines.map(([senderId, hoursAgo, body, translation], index) => {
    const id = `seed-${conversationId.replace("_", "-")}-${index}`;
    const recipient = SEED_TRADERS[getOtherMemberId(conversationId, senderId) as SeedTraderId];
    return buildMessage(conversationId, senderId, {
      id,
      body,
      sourceLang: SEED_TRADERS[senderId].language,
      translations: { [recipient.language]: translation },
      sentAt: now - Math.round(hoursAgo * HOUR_MS),
    });
  });
}

function countReceivedMessages(messages: Message[], memberId: string): number {
  return messages.filter(({ senderId }) => senderId !== memberId).length;
}

async function seedConversation(script: ConversationScript): Promise<void> {
  const { memberIds, unreadCount } = script;
  const now = Date.now();
  const conversationId = getConversationId(...memberIds);
  const messages = buildMessages(conversationId, script, now);
  const lastMessage = messages[messages.length - 1];
  const conversation: Omit<Conversation, "id"> = {
    memberIds: [...memberIds].sort(),
    members: Object.fromEntries(memberIds.map((id) => [id, toTraderSummary(SEED_TRADERS[id])])),
    receivedCounts: Object.fromEntries(memberIds.map((id) => [id, countReceivedMessages(messages, id)])),
    lastMessage: toMessagePreview(lastMessage),
    lastMessageAt: lastMessage.sentAt,
    createdAt: messages[0].sentAt,
    updatedAt: now,
  };

  const batch = getDatabase().batch();
  batch.create(getConversationRef(conversationId), encodeDocument(conversation));
  for (const { id, ...message } of messages) {
    batch.create(getMessageRef(conversationId, id), encodeDocument(message));
  }
  const readMessages = messages.slice(0, messages.length - unreadCount);
  for (const memberId of memberIds) {
    const readMarker = { readCount: countReceivedMessages(readMessages, memberId), updatedAt: now };
    batch.create(
      getUserRef(memberId).collection("readMarkers").doc(conversationId),
      encodeDocument(readMarker),
    );
  }
  await batch.commit();
}

/** Creates the conversations, so it must run before anything else writes to them. */
export async function seedConversations(): Promise<void> {
  await Promise.all(CONVERSATION_SCRIPTS.map(seedConversation));
}
