import * as z from "zod";

import { documentIdSchema } from "../common";
import type { TraderSummary } from "../users";
import type { MessagePreview } from "./messagePreview";

/** The document `conversations/{id}`, written only by the server. */
export interface Conversation {
  id: string;
  memberIds: string[];
  members: Record<string, TraderSummary>;
  /** How many messages each member has received. */
  receivedCounts: Record<string, number>;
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
