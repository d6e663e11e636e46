import { getOtherMemberId, toMessagePreview, type Conversation, type Message } from "@hatchport/domain";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { getConversationRef, getMessageRef } from "./references";

const MAX_LISTING_MORPHS = 100;
const MAX_ATTEMPTS = 30;

/** Uses the order of the message query: `sentAt`, then document id. */
function isLatestMessage(message: Message, { lastMessage, lastMessageAt }: Conversation): boolean {
  if (!lastMessage) return true;
  return message.sentAt === lastMessageAt ? message.id >= lastMessage.id : message.sentAt > lastMessageAt;
}

function getSummaryChanges(message: Message, conversation: Conversation): Partial<Conversation> {
  const changes: Partial<Conversation> = {};
  if (!message.isCounted) {
    const recipientId = getOtherMemberId(conversation.id, message.senderId);
    const { receivedCounts } = conversation;
    changes.receivedCounts = { ...receivedCounts, [recipientId]: receivedCounts[recipientId] + 1 };
  }
  if (isLatestMessage(message, conversation)) {
    changes.lastMessage = toMessagePreview(message);
    changes.lastMessageAt = message.sentAt;
  }
  if (message.listingRef?.morph) {
    const morphs = new Set([...(conversation.listingMorphs ?? []), message.listingRef.morph]);
    changes.listingMorphs = [...morphs].slice(-MAX_LISTING_MORPHS);
  }
  return changes;
}

async function writeSummary(
  conversationId: string,
  messageId: string,
  isProcessed: boolean,
): Promise<boolean> {
  const [conversationSnapshot, messageSnapshot] = await getDatabase().getAll(
    getConversationRef(conversationId),
    getMessageRef(conversationId, messageId),
  );
  const conversation = decodeSnapshot<Conversation>(conversationSnapshot);
  const message = decodeSnapshot<Message>(messageSnapshot);
  if (!conversation || !message) return false;
  const changes = getSummaryChanges(message, conversation);

  const batch = getDatabase().batch();
  if (Object.keys(changes).length > 0) {
    const fields = { ...encodeDocument(changes), updatedAt: FieldValue.serverTimestamp() };
    batch.update(conversationSnapshot.ref, fields, { lastUpdateTime: conversationSnapshot.updateTime });
  }
  batch.update(messageSnapshot.ref, isProcessed ? { isCounted: true, isProcessed } : { isCounted: true });
  await batch.commit();
  return !message.isCounted;
}

/**
 * Applies a stored message to its conversation's count and preview. Returns true only for the one call
 * that counted the message. A burst of messages would deadlock on transaction locks, so this uses a write
 * precondition and retries on conflict.
 */
export async function updateConversationSummary(
  conversationId: string,
  messageId: string,
  { isProcessed = true } = {},
): Promise<boolean> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await writeSummary(conversationId, messageId, isProcessed);
    } catch (error) {
      const { code } = error as { code?: GrpcStatus };
      const isConflict = code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.ABORTED;
      if (!isConflict || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
