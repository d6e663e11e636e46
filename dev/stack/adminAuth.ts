import { getAdminApp } from "@hatchport/functions/common/adminApp";
import { getAuth, type Auth } from "firebase-admin/auth";

/** Returns the Admin SDK's client for the Auth emulator. */
export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}
