import { DELETED_TRADER, toTraderSummary, type User } from "@hatchport/domain";
import { FieldValue, type DocumentReference, type DocumentSnapshot } from "firebase-admin/firestore";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { getUserRef } from "./references";

export function hasSummaryChanged(before: DocumentSnapshot, after: DocumentSnapshot): boolean {
  return before.exists && ["displayName", "country"].some((field) => before.get(field) !== after.get(field));
}

async function listDocumentsOfUser(
  collectionName: string,
  idsField: string,
  userId: string,
): Promise<DocumentReference[]> {
  const { docs } = await getDatabase()
    .collection(collectionName)
    .where(idsField, "array-contains", userId)
    .select()
    .get();
  return docs.map((snapshot) => snapshot.ref);
}

/**
 * Copies a user's name and country into their conversations and deals. It reads the current profile instead
 * of the trigger's, so a repeated or late event writes no stale name.
 */
export async function refreshMemberSummary(userId: string): Promise<void> {
  const conversationRefs = await listDocumentsOfUser("conversations", "memberIds", userId);
  const dealRefs = await listDocumentsOfUser("deals", "partyIds", userId);
  await getDatabase().runTransaction(async (transaction) => {
    const user = decodeSnapshot<User>(await transaction.get(getUserRef(userId)));
    const summary = user ? toTraderSummary(user) : DELETED_TRADER;
    const updatedAt = FieldValue.serverTimestamp();
    for (const ref of conversationRefs)
      transaction.update(ref, { [`members.${userId}`]: summary, updatedAt });
    // Account deletion updates each deal itself, together with an event.
    if (!user) return;
    for (const ref of dealRefs) transaction.update(ref, { [`parties.${userId}`]: summary, updatedAt });
  });
}
