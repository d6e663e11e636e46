import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";

/** Returns the Admin SDK's client for the Auth emulator. */
export function getAdminAuth(): Auth {
  return getAuth(getApps()[0] ?? initializeApp());
}
