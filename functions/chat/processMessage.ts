import { setTimeout as sleep } from "node:timers/promises";

import {
  formatMessagePreview,
  getOtherMemberId,
  toMessagePreview,
  type Conversation,
  type Message,
  type User,
} from "@hatchport/domain";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { fetchListingPreview } from "../marketplace";
import { notifyUser } from "../notifications/notifyUser";
import type { ServerPorts } from "../ports";
import { updateConversationSummary } from "./conversationSummary";
import { getBlockRef, getConversationRef, getMessageRef, getUserRef } from "./references";
import { applyTranslation, translateMessage, type MessageTranslation } from "./translateMessage";

/** How long the chat list waits for a translation or preview before it shows the original. */
const SUMMARY_DELAY_MS = 500;

async function storeListingPreview(ports: ServerPorts, message: Message): Promise<void> {
  const url = message.listingRef?.source === "marketplace" && message.listingRef.url;
  const listingRef = url && (await fetchListingPreview(ports, message.senderId, url));
  if (listingRef) await getMessageRef(message.conversationId, message.id).update({ listingRef });
}

/** Stores a listing's preview, and returns the translation that the recipient needs. */
async function enrichMessage(
  ports: ServerPorts,
  conversation: Conversation,
  message: Message,
  recipient: User | undefined,
): Promise<MessageTranslation> {
  await storeListingPreview(ports, message);
  if (!message.body || !recipient?.autoTranslate || message.translations[recipient.language]) return {};
  return translateMessage(ports.translator, conversation, message, recipient.language);
}

/** Translates, counts and announces a new message. Running it again counts and notifies nothing twice. */
export async function processMessage(ports: ServerPorts, created: Message): Promise<void> {
  // A message that is restored from an export has been processed already.
  if (created.isProcessed) return;
  const { id, conversationId, senderId } = created;
  const recipientId = getOtherMemberId(conversationId, senderId);
  const [conversationSnapshot, messageSnapshot, recipientSnapshot, block] = await getDatabase().getAll(
    getConversationRef(conversationId),
    getMessageRef(conversationId, id),
    getUserRef(recipientId),
    getBlockRef(recipientId, senderId),
  );
  const conversation = decodeSnapshot<Conversation>(conversationSnapshot);
  const message = decodeSnapshot<Message>(messageSnapshot);
  const recipient = decodeSnapshot<User>(recipientSnapshot);
  if (!conversation || !message || message.isProcessed) return;

  const enrichment = enrichMessage(ports, conversation, message, recipient);
  const isSlow = await Promise.race([enrichment.then(() => false), sleep(SUMMARY_DELAY_MS, true)]);
  const wasCountedEarly =
    isSlow && (await updateConversationSummary(conversationId, id, { isProcessed: false }));
  const translation = await enrichment;
  const snapshots = isSlow ? undefined : [conversationSnapshot, messageSnapshot];
  const wasCounted =
    (await updateConversationSummary(conversationId, id, { translation, snapshots })) || wasCountedEarly;
  // An agreed deal continues despite a block, so its steps are still announced.
  const isMuted = block.exists && !message.dealEventType;
  if (!wasCounted || !recipient || isMuted) return;

  const preview = toMessagePreview(applyTranslation(message, translation));
  await notifyUser(ports.notifier, recipient, (getText) => {
    const senderName = conversation.members[senderId].displayName || getText("common.deletedUser");
    return {
      title: senderName,
      body: formatMessagePreview(preview, { reader: recipient, senderName, getText }),
      route: `/chat/${conversationId}`,
    };
  });
}
