import { getApps, initializeApp, type App } from "firebase-admin/app";

/** Returns the Admin SDK's app. Deployed, that is often a named app of the Functions SDK, not the default one. */
export function getAdminApp(): App {
  return getApps()[0] ?? initializeApp();
}
