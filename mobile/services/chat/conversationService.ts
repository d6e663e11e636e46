import { getConversationId, getOtherMemberId, type Conversation, type ReadMarker } from "@hatchport/domain";
import { collection, query, where } from "firebase/firestore";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";
import type { MirroredCollection } from "../sync/mirror";
import { BLOCKS } from "./blockService";

export const CONVERSATIONS: MirroredCollection<Conversation> = {
  name: "conversations",
  getSortKey: (conversation) => conversation.lastMessageAt,
  getSearchText({ id, members, lastMessage }, userId) {
    const translations = Object.values(lastMessage?.translations ?? {});
    return [members[getOtherMemberId(id, userId)].displayName, lastMessage?.body, ...translations].join(" ");
  },
  createQuery: ({ firestore, userId }) =>
    query(collection(firestore, "conversations"), where("memberIds", "array-contains", userId)),
};

export const READ_MARKERS: MirroredCollection<ReadMarker> = {
  name: "readMarkers",
  getSortKey: (marker) => marker.updatedAt,
  createQuery: ({ firestore, userId }) => collection(firestore, "users", userId, "readMarkers"),
};

const IS_NOT_BLOCKED = `NOT EXISTS (
  SELECT 1 FROM documents AS block WHERE block.collection = '${BLOCKS.name}'
  AND block.id IN (documents.data->>'$.memberIds[0]', documents.data->>'$.memberIds[1]'))`;

const WITH_READ_COUNT = `json_set(data, '$.readCount', (
  SELECT marker.data->>'readCount' FROM documents AS marker
  WHERE marker.collection = '${READ_MARKERS.name}' AND marker.id = documents.id))`;

export interface ChatSummary extends Conversation {
  unreadCount: number;
}

/** Lists the conversations that have a message and are not blocked, most recent first. */
export async function listChats(session: Session, searchText: string, limit: number): Promise<ChatSummary[]> {
  const where = `data->'lastMessage' IS NOT NULL AND ${IS_NOT_BLOCKED}`;
  // One statement, because a second one would wait behind the tab bar's counts, which scan every row.
  const rows = await session.store.listDocuments<Conversation, Conversation & { readCount: number | null }>(
    CONVERSATIONS,
    { select: WITH_READ_COUNT, where, searchText, limit },
  );
  return rows.map(({ readCount, ...conversation }) => ({
    ...conversation,
    unreadCount: Math.max(0, conversation.receivedCounts[session.userId] - (readCount ?? 0)),
  }));
}

export async function countUnreadChats({ store, userId }: Session): Promise<number> {
  const [{ chatCount }] = await store.executeSql<{ chatCount: number }>(
    `SELECT count(*) AS chatCount FROM documents INDEXED BY conversation_summaries
     LEFT JOIN documents AS marker ON marker.collection = ? AND marker.id = documents.id
     WHERE documents.collection = 'conversations'
     AND documents.data->>'receivedCounts'->>? > coalesce(marker.data->>'readCount', 0) AND ${IS_NOT_BLOCKED}`,
    [READ_MARKERS.name, `$."${userId}"`],
  );
  return chatCount;
}

/** Returns the id of the conversation with `otherUserId`, asking the server to create it if needed. */
export async function openConversation(session: Session, otherUserId: string): Promise<string> {
  const conversationId = getConversationId(session.userId, otherUserId);
  if (!(await session.store.getDocument(CONVERSATIONS, conversationId))) {
    await callFunction(session, "openConversation", { otherUserId });
  }
  return conversationId;
}
