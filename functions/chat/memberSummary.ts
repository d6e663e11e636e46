import { DELETED_TRADER, toTraderSummary, type User } from "@hatchport/domain";
import { FieldValue, type DocumentSnapshot } from "firebase-admin/firestore";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { getUserRef } from "./references";

export function hasSummaryChanged(before: DocumentSnapshot, after: DocumentSnapshot): boolean {
  return before.exists && ["displayName", "country"].some((field) => before.get(field) !== after.get(field));
}

/**
 * Copies a user's name and country, or their deletion, into each of their conversations. It reads the
 * current profile instead of the trigger's, so a repeated or late event writes no stale name.
 */
export async function refreshMemberSummary(userId: string): Promise<void> {
  const database = getDatabase();
  const conversations = database.collection("conversations").where("memberIds", "array-contains", userId);
  const { docs } = await conversations.select().get();
  await database.runTransaction(async (transaction) => {
    const user = decodeSnapshot<User>(await transaction.get(getUserRef(userId)));
    const summary = user ? toTraderSummary(user) : DELETED_TRADER;
    for (const { ref } of docs) {
      transaction.update(ref, { [`members.${userId}`]: summary, updatedAt: FieldValue.serverTimestamp() });
    }
  });
}
