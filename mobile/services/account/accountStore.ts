import type { User } from "@hatchport/domain";
import { randomUUID } from "expo-crypto";
import { onAuthStateChanged } from "firebase/auth";
import { createStore } from "zustand/vanilla";

import type { AppPorts } from "@/types/ports";

import { deviceConnectivity } from "../connectivity/deviceConnectivity";
import { createSession, startSession, type Session } from "../session";
import { readLastUserId, writeLastUserId } from "../storage/lastUser";
import { LocalStore } from "../storage/localStore";
import { openDatabase } from "../storage/openDatabase";
import type { Unsubscribe } from "../sync/listen";
import { watchSource } from "../sync/liveSource";
import { eraseAccountFromDevice } from "./accountDeletionService";
import { getProfileSource } from "./profileService";

export type AccountState =
  | { status: "loading" }
  | { status: "signedOut" }
  | { status: "failed"; error: Error }
  | { status: "needsProfile"; session: Session }
  | { status: "ready"; session: Session; profile: User };

export const accountStore = createStore<AccountState>(() => ({ status: "loading" }));

async function openAccount(
  { firebase, mediaStore }: AppPorts,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const store = await LocalStore.open(await openDatabase(userId), userId);
  if (signal.aborted) return;
  const session = createSession({
    ...firebase,
    userId,
    store,
    mediaStore,
    connectivity: deviceConnectivity,
    createId: randomUUID,
  });
  const stopWatchingProfile = watchSource(session, getProfileSource(userId), {
    next(profile) {
      if (profile) accountStore.setState({ status: "ready", session, profile }, true);
      // A profile disappears only when its account is deleted, possibly on another device.
      else if (accountStore.getState().status === "ready") void eraseAccountFromDevice(session);
      else accountStore.setState({ status: "needsProfile", session }, true);
    },
  });
  signal.addEventListener("abort", stopWatchingProfile);
  signal.addEventListener("abort", startSession(session));
}

/** Keeps `accountStore` in step with Firebase Auth, starting with the last user so as not to wait for it. */
export function monitorAccount(ports: AppPorts): Unsubscribe {
  let currentUserId: string | null | undefined;
  let lifetime = new AbortController();

  function switchUser(userId: string | null): void {
    if (userId === currentUserId) return;
    currentUserId = userId;
    writeLastUserId(userId);
    lifetime.abort();
    lifetime = new AbortController();
    const hasOpenSession = "session" in accountStore.getState();
    if (!userId || hasOpenSession) accountStore.setState({ status: "signedOut" }, true);
    if (!userId) return;
    openAccount(ports, userId, lifetime.signal).catch((error) => {
      accountStore.setState({ status: "failed", error }, true);
    });
  }

  const lastUserId = readLastUserId();
  if (lastUserId) switchUser(lastUserId);
  const stopAuthListener = onAuthStateChanged(ports.firebase.auth, (user) => switchUser(user?.uid ?? null));
  return () => {
    stopAuthListener();
    lifetime.abort();
  };
}
