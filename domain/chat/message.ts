import * as z from "zod";

import { documentIdSchema } from "../common";
import { languageSchema, type Translatable } from "../languages";

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_LISTING_TITLE_LENGTH = 500;
export const MAX_MESSAGES_PER_TRANSLATION_REQUEST = 20;

const listingRefSchema = z.object({
  source: z.enum(["inventory", "marketplace"]),
  itemId: documentIdSchema.optional(),
  url: z.string().optional(),
  title: z.string().max(MAX_LISTING_TITLE_LENGTH),
  /** The traits of the listed animal. They are never translated in this conversation. */
  morph: z.string().max(MAX_LISTING_TITLE_LENGTH).optional(),
  priceMinor: z.int().nonnegative().optional(),
  currency: z.string().optional(),
  imageUrl: z.string().optional(),
});

export type ListingRef = z.infer<typeof listingRefSchema>;

const bodySchema = z.string().trim().max(MAX_MESSAGE_LENGTH, "messageTooLong");

/** What a sender can put in a message. The server writes the kinds `offer` and `system`. */
export const messageContentSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("text"), body: bodySchema.min(1, "required") }),
  z.object({ kind: z.literal("image"), body: bodySchema, attachmentUrl: z.string() }),
  z.object({ kind: z.literal("listing"), body: bodySchema, listingRef: listingRefSchema }),
]);

export type MessageContent = z.infer<typeof messageContentSchema>;

/** The document `conversations/{conversationId}/messages/{clientId}`. */
export interface Message extends Translatable {
  id: string;
  clientId: string;
  conversationId: string;
  senderId: string;
  kind: MessageContent["kind"] | "offer" | "system";
  body: string;
  attachmentUrl?: string;
  listingRef?: ListingRef;
  dealId?: string;
  offerId?: string;
  /** For the kinds `offer` and `system`: selects the text `dealEvents.<type>` in the locale files. */
  dealEventType?: string;
  sentAt: number;
  /** Always `sent` in Firestore; the other values exist only in the sender's outbox. */
  status: "queued" | "sent" | "failed";
  /** Set by the server once the message is included in `Conversation.receivedCounts`. */
  isCounted?: boolean;
  /** Set by the server once its trigger has stored the translation and preview, if any. */
  isProcessed?: boolean;
}

export const translateMessagesSchema = z.object({
  conversationId: documentIdSchema,
  messageIds: z.array(documentIdSchema).min(1).max(MAX_MESSAGES_PER_TRANSLATION_REQUEST),
  language: languageSchema,
});

export type TranslateMessagesInput = z.infer<typeof translateMessagesSchema>;
