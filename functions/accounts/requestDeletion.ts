import { AppError } from "@hatchport/domain";
import { FieldValue } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";
import { deleteAuthUser } from "./deleteAuthUser";

export const MAX_AUTHENTICATION_AGE_MS = 5 * 60 * 1000;

/**
 * Records the request and removes the sign-in. A trigger on that record erases the data, so that an
 * interrupted erasure is retried although the user can no longer sign in.
 */
export async function requestAccountDeletion(userId: string, authenticatedAt: number): Promise<void> {
  if (Date.now() - authenticatedAt > MAX_AUTHENTICATION_AGE_MS) {
    throw new AppError("signedOut", `auth_time is older than ${MAX_AUTHENTICATION_AGE_MS} ms`);
  }
  await getDatabase().doc(`accountDeletions/${userId}`).set({ requestedAt: FieldValue.serverTimestamp() });
  await deleteAuthUser(userId);
}
