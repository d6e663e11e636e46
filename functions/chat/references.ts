import type { DocumentReference } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";

export function getUserRef(userId: string): DocumentReference {
  return getDatabase().doc(`users/${userId}`);
}

export function getBlockRef(ownerId: string, blockedUserId: string): DocumentReference {
  return getUserRef(ownerId).collection("blocks").doc(blockedUserId);
}

export function getConversationRef(conversationId: string): DocumentReference {
  return getDatabase().doc(`conversations/${conversationId}`);
}

export function getMessageRef(conversationId: string, messageId: string): DocumentReference {
  return getConversationRef(conversationId).collection("messages").doc(messageId);
}
