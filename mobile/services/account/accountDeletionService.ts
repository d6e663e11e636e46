import { AppError } from "@hatchport/domain";
import { EmailAuthProvider, reauthenticateWithCredential } from "firebase/auth";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";
import { throwAuthError } from "./authService";

/** Signs out first, which stops the listeners that would fill the store again. */
export async function eraseAccountFromDevice({ auth, store }: Session): Promise<void> {
  await auth.signOut();
  await store.eraseAll();
}

/** Confirms the password, which the server requires to be recent, and deletes the account. */
export async function deleteAccount(session: Session, password: string): Promise<void> {
  const user = session.auth.currentUser;
  if (!user?.email) throw new AppError("signedOut", "auth.currentUser is null or has no e-mail address");
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)).catch(
    throwAuthError,
  );
  await callFunction(session, "deleteAccount", {});
  await eraseAccountFromDevice(session);
}
