import type { Conversation, ReadMarker } from "@hatchport/domain";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";

import type { Session } from "../session";
import type { LocalCollection } from "../storage/localStore";
import type { Unsubscribe } from "../sync/listen";
import { CONVERSATIONS, READ_MARKERS } from "./conversationService";

/** The newest message that this device has shown, by conversation id. */
const SEEN_POSITIONS: LocalCollection<{ id: string; sentAt: number }> = {
  name: "seenPositions",
  getSortKey: (position) => position.sentAt,
};

/** The `updatedAt` of a local read marker that the server has not confirmed. */
const UNCONFIRMED = 0;

function uploadReadMarker({ firestore, userId }: Session, { id, readCount }: ReadMarker): void {
  const markerRef = doc(firestore, "users", userId, "readMarkers", id);
  // The rules refuse a count below that of another device, whose marker then arrives through the mirror.
  setDoc(markerRef, { readCount, updatedAt: serverTimestamp() }).catch(() => {});
}

/** Sends the markers of chats that were read offline before the last restart. */
async function uploadUnconfirmedMarkers(session: Session): Promise<void> {
  const options = { where: "sort_key = ?", parameters: [UNCONFIRMED] };
  for (const marker of await session.store.listDocuments(READ_MARKERS, options))
    uploadReadMarker(session, marker);
}

/** Marks as read each conversation that counts unread messages although its last one has been shown. */
async function advanceReadMarkers(session: Session): Promise<void> {
  const rows = await session.store.executeSql<{ data: string }>(
    `SELECT conversation.data FROM documents AS seen
     CROSS JOIN documents AS conversation ON conversation.collection = ? AND conversation.id = seen.id
     LEFT JOIN documents AS marker ON marker.collection = ? AND marker.id = seen.id
     WHERE seen.collection = ? AND conversation.sort_key <= seen.sort_key
     AND conversation.data->>? > coalesce(marker.data->>'readCount', 0)`,
    [CONVERSATIONS.name, READ_MARKERS.name, SEEN_POSITIONS.name, `$.receivedCounts."${session.userId}"`],
  );
  const markers = rows.map((row): ReadMarker => {
    const { id, receivedCounts }: Conversation = JSON.parse(row.data);
    return { id, readCount: receivedCounts[session.userId], updatedAt: UNCONFIRMED };
  });
  await session.store.putDocuments(READ_MARKERS, markers);
  for (const marker of markers) uploadReadMarker(session, marker);
}

/** Records that the user has seen the messages of a conversation up to `sentAt`. */
export function recordSeenPosition(session: Session, conversationId: string, sentAt: number): Promise<void> {
  return session.store.putDocuments(SEEN_POSITIONS, [{ id: conversationId, sentAt }]);
}

/** A message is shown before the server has counted it, so markers follow both kinds of change. */
export function syncReadMarkers(session: Session): Unsubscribe {
  void uploadUnconfirmedMarkers(session);
  return session.store.subscribe((collectionName) => {
    if ([CONVERSATIONS.name, SEEN_POSITIONS.name].includes(collectionName)) void advanceReadMarkers(session);
  });
}
