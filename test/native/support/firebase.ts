import { jest } from "@jest/globals";
import { signInWithEmailAndPassword, type Auth } from "firebase/auth";

import { createFirebaseClient } from "@/services/firebase/firebaseClient";

/** Starts Firebase's React Native build as the app does at launch, and waits for it to restore the user. */
export async function launchFirebase() {
  const firebase = createFirebaseClient({ apiKey: "test-key", projectId: "demo-native" });
  await firebase.auth.authStateReady();
  return firebase;
}

/** Signs in against canned replies to Auth's two requests. Every other request fails. */
export async function signInAs(auth: Auth, userId: string) {
  const tokens = { localId: userId, idToken: "id-token", refreshToken: "refresh-token", expiresIn: "3600" };
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockResolvedValueOnce(Response.json(tokens))
    .mockResolvedValueOnce(Response.json({ users: [{ localId: userId }] }));
  await signInWithEmailAndPassword(auth, `${userId}@hatchport.test`, "unchecked");
  fetchSpy.mockRestore();
}
