import { getApps, initializeApp, type App } from "firebase-admin/app";

/** Returns the Admin SDK's app, which the Functions SDK may already have initialized. */
export function getAdminApp(): App {
  return getApps()[0] ?? initializeApp();
}
