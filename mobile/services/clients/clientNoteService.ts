import { getUniqueTags, type ClientNote, type ClientNoteFields } from "@hatchport/domain";
import { collection, doc, serverTimestamp, setDoc, type CollectionReference } from "firebase/firestore";

import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import type { MirroredCollection } from "../sync/mirror";

const MAX_LISTED_TAG_COUNT = 20;

function getNoteCollection({ firestore, userId }: Session): CollectionReference {
  return collection(firestore, "users", userId, "clientNotes");
}

export const CLIENT_NOTES: MirroredCollection<ClientNote> = {
  name: "clientNotes",
  getSortKey: (note) => note.updatedAt,
  createQuery: getNoteCollection,
};

/** An emptied note stays as a document, so that the user's other devices see the change. */
export function saveClientNote(
  session: Session,
  clientId: string,
  { text, tags }: ClientNoteFields,
): Promise<void> {
  return confirmWrite(session, () =>
    setDoc(doc(getNoteCollection(session), clientId), { text, tags, updatedAt: serverTimestamp() }),
  );
}

/** Lists the most frequent tags. The search finds the others. */
export async function listClientTags({ store }: Session): Promise<string[]> {
  const rows = await store.executeSql<{ value: string }>(
    `SELECT tag.value FROM documents, json_each(data, '$.tags') AS tag
     WHERE collection = ? GROUP BY tag.value ORDER BY count(*) DESC, tag.value LIMIT ?`,
    [CLIENT_NOTES.name, MAX_LISTED_TAG_COUNT],
  );
  return getUniqueTags(rows.map((row) => row.value));
}
