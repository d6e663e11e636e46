import {
  getOtherMemberId,
  increaseRateWindow,
  toMessagePreview,
  type Conversation,
  type Message,
} from "@hatchport/domain";
import { FieldValue, GrpcStatus, type DocumentSnapshot } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { getConversationRef, getMessageRef } from "./references";
import { applyTranslation, toTranslationUpdate, type MessageTranslation } from "./translateMessage";

const MAX_LISTING_MORPHS = 100;
const MAX_ATTEMPTS = 30;

interface SummaryOptions {
  /** False while the message's translation is still running. */
  isProcessed?: boolean;
  /** Stored on the message in the same commit. */
  translation?: MessageTranslation;
  /** The conversation and the message, if the caller has read them. Stale ones cause a retry. */
  snapshots?: DocumentSnapshot[];
}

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
  if (!message.isCounted && !message.dealEventType) {
    const window = increaseRateWindow(conversation.rateWindows?.[message.senderId], message.sentAt);
    changes.rateWindows = { ...conversation.rateWindows, [message.senderId]: window };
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
  { isProcessed = true, translation = {}, snapshots }: SummaryOptions,
): Promise<boolean> {
  const [conversationSnapshot, messageSnapshot] =
    snapshots ??
    (await getDatabase().getAll(
      getConversationRef(conversationId),
      getMessageRef(conversationId, messageId),
    ));
  const conversation = decodeSnapshot<Conversation>(conversationSnapshot);
  const message = decodeSnapshot<Message>(messageSnapshot);
  if (!conversation || !message) return false;
  const changes = getSummaryChanges(applyTranslation(message, translation), conversation);

  const batch = getDatabase().batch();
  if (Object.keys(changes).length > 0) {
    const fields = { ...encodeDocument(changes), updatedAt: FieldValue.serverTimestamp() };
    batch.update(conversationSnapshot.ref, fields, { lastUpdateTime: conversationSnapshot.updateTime });
  }
  const flags = isProcessed ? { isCounted: true, isProcessed } : { isCounted: true };
  batch.update(
    messageSnapshot.ref,
    { ...toTranslationUpdate(translation), ...flags },
    { lastUpdateTime: messageSnapshot.updateTime },
  );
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
  options: SummaryOptions = {},
): Promise<boolean> {
  for (let attempt = 1; ; attempt++) {
    try {
      const snapshots = attempt === 1 ? options.snapshots : undefined;
      return await writeSummary(conversationId, messageId, { ...options, snapshots });
    } catch (error) {
      const { code } = error as { code?: GrpcStatus };
      const isConflict = code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.ABORTED;
      if (!isConflict || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
