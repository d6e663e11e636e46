import { AppError, getConversationId, toTraderSummary, type User } from "@hatchport/domain";
import { FieldValue } from "firebase-admin/firestore";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { assertNotBlocked } from "./blocks";
import { getConversationRef, getUserRef } from "./references";

export const NEW_CONVERSATION_LIMIT: RateLimit = { name: "newConversation", maxPerHour: 120 };

/** Returns the id of the two users' conversation, creating it if it does not exist. */
export async function openConversation(callerId: string, otherUserId: string): Promise<string> {
  if (callerId === otherUserId) throw new AppError("invalidInput", "otherUserId equals the caller's id");
  const conversationRef = getConversationRef(getConversationId(callerId, otherUserId));
  if ((await conversationRef.get()).exists) return conversationRef.id;

  await assertNotBlocked(callerId, otherUserId);
  await enforceRateLimit(callerId, NEW_CONVERSATION_LIMIT);
  await getDatabase().runTransaction(async (transaction) => {
    const [existing, ...profiles] = await transaction.getAll(
      conversationRef,
      getUserRef(callerId),
      getUserRef(otherUserId),
    );
    if (existing.exists) return;
    const [caller, otherUser] = profiles.map((profile) => decodeSnapshot<User>(profile));
    if (!caller || !otherUser) {
      throw new AppError("notFound", `No profile for userId=${caller ? otherUserId : callerId}`);
    }
    transaction.create(conversationRef, {
      memberIds: [callerId, otherUserId].sort(),
      members: { [callerId]: toTraderSummary(caller), [otherUserId]: toTraderSummary(otherUser) },
      receivedCounts: { [callerId]: 0, [otherUserId]: 0 },
      lastMessageAt: FieldValue.serverTimestamp(),
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
  return conversationRef.id;
}
