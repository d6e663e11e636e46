import type { Message } from "@hatchport/domain";
import {
  collection,
  documentId,
  orderBy,
  query,
  Timestamp,
  type OrderByDirection,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from "firebase/firestore";

import type { Session } from "../session";
import { decodeSnapshot } from "../sync/listen";

export const MESSAGE_PAGE_SIZE = 40;

/** Orders a conversation's messages by `sentAt`, then by id. */
export function buildMessageQuery(
  { firestore }: Session,
  conversationId: string,
  direction: OrderByDirection,
  ...constraints: QueryConstraint[]
): Query {
  const messages = collection(firestore, "conversations", conversationId, "messages");
  return query(messages, orderBy("sentAt", direction), orderBy(documentId(), direction), ...constraints);
}

/** Returns a sent message's position in `buildMessageQuery`. A server timestamp has millisecond precision. */
export function getMessageCursor({ sentAt, id }: Message): [Timestamp, string] {
  return [Timestamp.fromMillis(sentAt), id];
}

export function decodeMessages({ docs }: QuerySnapshot): Message[] {
  return docs.map((snapshot) => ({
    ...decodeSnapshot<Message>(snapshot),
    status: snapshot.metadata.hasPendingWrites ? "queued" : "sent",
  }));
}
