import { AppError } from "@hatchport/domain";
import type { Request } from "express";

import { getAdminAuth } from "../stack/adminAuth";
import { readServerSecret } from "../stack/settings";

function getBearerToken(request: Request): string {
  return request.headers.authorization?.replace(/^Bearer /, "") ?? "";
}

/** Returns the user id in a Firebase ID token, or throws `signedOut`. */
export async function verifyIdToken(idToken: string): Promise<string> {
  try {
    return (await getAdminAuth().verifyIdToken(idToken)).uid;
  } catch {
    throw new AppError("signedOut", "The Firebase ID token is missing or invalid");
  }
}

/** Returns the id of the signed-in user who sent `request`. */
export function authenticateUser(request: Request): Promise<string> {
  return verifyIdToken(getBearerToken(request));
}

/** Throws `forbidden` unless the Cloud Functions sent `request`. */
export function authenticateFunctions(request: Request): void {
  if (getBearerToken(request) !== readServerSecret()) {
    throw new AppError("forbidden", `${request.method} ${request.path} requires the server secret`);
  }
}
