import type { FirebaseOptions } from "firebase/app";

/** Reads the Firebase settings that Expo inlines at build time, and throws if any is missing. */
export function readFirebaseOptions(): FirebaseOptions {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name]));
  if (missingNames.length > 0) throw new Error(`Missing environment variables: ${missingNames.join(", ")}`);
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
