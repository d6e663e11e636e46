import type { User } from "@hatchport/domain";
import { randomUUID } from "expo-crypto";
import { onAuthStateChanged } from "firebase/auth";
import { createStore } from "zustand/vanilla";

import type { AppPorts } from "@/types/ports";

import { deviceConnectivity } from "../connectivity/deviceConnectivity";
import { removeTemporaryFiles } from "../files";
import { createSession, startSession, type Session } from "../session";
import { readLastUserId, writeLastUserId } from "../storage/lastUser";
import { LocalStore } from "../storage/localStore";
import { openDatabase } from "../storage/openDatabase";
import type { Unsubscribe } from "../sync/listen";
import { watchSource } from "../sync/liveSource";
import { eraseAccountFromDevice } from "./accountDeletionService";
import { getProfileSource } from "./profileService";

export const PROFILE_TIMEOUT_MS = 10_000;

export type AccountState =
  | { status: "loading" }
  | { status: "signedOut" }
  | { status: "failed"; error: Error }
  | { status: "profileUnavailable"; session: Session }
  | { status: "needsProfile"; session: Session }
  | { status: "ready"; session: Session; profile: User };

export const accountStore = createStore<AccountState>(() => ({ status: "loading" }));

/** Reports `profileUnavailable` when the first read fails or times out. The listener keeps retrying. */
function watchOwnProfile(session: Session): Unsubscribe {
  let isAwaitingProfile = true;

  function reportUnavailable(): void {
    if (isAwaitingProfile) accountStore.setState({ status: "profileUnavailable", session }, true);
  }

  const timer = setTimeout(reportUnavailable, PROFILE_TIMEOUT_MS);
  const unsubscribe = watchSource(session, getProfileSource(session.userId), {
    next(profile) {
      isAwaitingProfile = false;
      if (profile) accountStore.setState({ status: "ready", session, profile }, true);
      // A profile disappears only when its account is deleted, possibly on another device.
      else if (accountStore.getState().status === "ready") void eraseAccountFromDevice(session);
      else accountStore.setState({ status: "needsProfile", session }, true);
    },
    error: reportUnavailable,
  });
  return () => {
    isAwaitingProfile = false;
    clearTimeout(timer);
    unsubscribe();
  };
}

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
  signal.addEventListener("abort", watchOwnProfile(session));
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
    if (hasOpenSession)
      removeTemporaryFiles().catch((error) => console.warn("removeTemporaryFiles failed", error));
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
    // A navigator that mounts again after a crash must not render the state that it failed on.
    accountStore.setState({ status: "loading" }, true);
  };
}
