import { getAuth, type FirebaseAuthError } from "firebase-admin/auth";

import { getAdminApp } from "../common/adminApp";

/** Removes the sign-in. It succeeds when that is already gone. */
export async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth(getAdminApp()).deleteUser(userId);
  } catch (error) {
    if ((error as FirebaseAuthError).code !== "auth/user-not-found") throw error;
  }
}
