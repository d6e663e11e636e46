import { AppError, type Credentials, type Language } from "@hatchport/domain";
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
  type AuthError,
} from "firebase/auth";

import type { Session } from "../session";
import { unregisterDevice } from "./pushTokenService";

const ERROR_CODES: Record<string, string> = {
  "auth/email-already-in-use": "emailInUse",
  "auth/invalid-credential": "wrongCredentials",
  "auth/invalid-email": "invalidEmail",
  "auth/network-request-failed": "unreachable",
  "auth/too-many-requests": "tooManyAttempts",
  "auth/user-not-found": "wrongCredentials",
  "auth/weak-password": "shortPassword",
  "auth/wrong-password": "wrongCredentials",
};

export function throwAuthError(error: AuthError): never {
  throw new AppError(ERROR_CODES[error.code] ?? "unknown", error.message);
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError);
}

export async function signUp(auth: Auth, { email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password).catch(throwAuthError);
}

/** Succeeds for an unknown address too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string, language: Language): Promise<void> {
  auth.languageCode = language;
  await sendPasswordResetEmail(auth, email).catch((error: AuthError) => {
    if (error.code !== "auth/user-not-found") throwAuthError(error);
  });
}

export async function signOut(session: Session): Promise<void> {
  await unregisterDevice(session);
  await session.auth.signOut();
}
