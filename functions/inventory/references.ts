import type { DocumentReference } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";

export function getItemRef(itemId: string): DocumentReference {
  return getDatabase().doc(`inventory/${itemId}`);
}

export function getItemNoteRef(ownerId: string, itemId: string): DocumentReference {
  return getDatabase().doc(`users/${ownerId}/itemNotes/${itemId}`);
}

export function getItemTranslationRef(ownerId: string, itemId: string): DocumentReference {
  return getDatabase().doc(`users/${ownerId}/itemTranslations/${itemId}`);
}
