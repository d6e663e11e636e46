import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth, type FirebaseAuthError } from "firebase-admin/auth";

/** Removes the sign-in. It succeeds when that is already gone. */
export async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth(getApps()[0] ?? initializeApp()).deleteUser(userId);
  } catch (error) {
    if ((error as FirebaseAuthError).code !== "auth/user-not-found") throw error;
  }
}
