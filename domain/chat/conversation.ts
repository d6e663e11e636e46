import * as z from "zod";

import { documentIdSchema, getMinutesUntilExpiry, type RateWindow } from "../common";
import type { TraderSummary } from "../users";
import type { MessagePreview } from "./messagePreview";

/** For each sender in each conversation. `firestore.rules` enforces it. */
export const MAX_MESSAGES_PER_HOUR = 600;

/** The document `conversations/{id}`, written only by the server. */
export interface Conversation {
  id: string;
  memberIds: string[];
  members: Record<string, TraderSummary>;
  /** How many messages each member has received. */
  receivedCounts: Record<string, number>;
  /** What each member has sent in their current hour, without deal steps. */
  rateWindows?: Record<string, RateWindow | undefined>;
  lastMessage?: MessagePreview;
  lastMessageAt: number;
  /** Traits of the listings shared in this conversation, newest last. */
  listingMorphs?: string[];
  createdAt: number;
  updatedAt: number;
}

/** The document `users/{uid}/readMarkers/{conversationId}`. Unread = received count - `readCount`. */
export interface ReadMarker {
  id: string;
  readCount: number;
  updatedAt: number;
}

/** The document `users/{uid}/blocks/{blockedUserId}`. */
export interface Block {
  id: string;
  createdAt: number;
}

export const openConversationSchema = z.object({ otherUserId: documentIdSchema });

/** The id is derived from the members, so two users can never have two conversations. */
export function getConversationId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join("_");
}

/** The inverse of `getConversationId`. Firebase user ids contain no underscore. */
export function getOtherMemberId(conversationId: string, userId: string): string {
  const [firstUserId, secondUserId] = conversationId.split("_");
  return firstUserId === userId ? secondUserId : firstUserId;
}

/** Returns for how many more minutes the rate limit refuses the messages of `senderId`, or 0. */
export function getRateLimitMinutes({ rateWindows }: Conversation, senderId: string, now: number): number {
  const window = rateWindows?.[senderId];
  return window && window.count >= MAX_MESSAGES_PER_HOUR ? getMinutesUntilExpiry(window, now) : 0;
}
