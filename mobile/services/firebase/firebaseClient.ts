import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth } from "firebase/auth";
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";

import { authPersistence } from "./authPersistence";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, {
      ignoreUndefinedProperties: true,
      // SQLite is the offline cache. Firestore's default one would also keep each document that was read in memory.
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
  };
}
