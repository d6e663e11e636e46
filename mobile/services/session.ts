import { disableNetwork, enableNetwork } from "firebase/firestore";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { MediaStore } from "@/types/mediaStore";

import { startChatSync } from "./chat/chatSync";
import { Outbox } from "./chat/outbox";
import { startClientSync } from "./clients/clientSync";
import type { Connectivity } from "./connectivity/connectivityStore";
import { startDealSync } from "./deals/dealSync";
import type { FirebaseClient } from "./firebase/firebaseClient";
import { startInventorySync } from "./inventory/inventorySync";
import { startUploadSync } from "./media/uploadSync";
import type { LocalStore } from "./storage/localStore";
import type { Unsubscribe } from "./sync/listen";
import type { MirrorStatus } from "./sync/mirror";

export interface SessionDependencies extends FirebaseClient {
  userId: string;
  store: LocalStore;
  connectivity: Connectivity;
  mediaStore?: MediaStore;
  /** Returns a random UUID. */
  createId(): string;
}

/** One signed-in account on one device. Services take it as their first parameter and hold no globals. */
export interface Session extends SessionDependencies {
  outbox: Outbox;
  mirrorStatuses: StoreApi<Record<string, MirrorStatus | undefined>>;
}

export function createSession(dependencies: SessionDependencies): Session {
  return { ...dependencies, outbox: new Outbox(dependencies), mirrorStatuses: createStore(() => ({})) };
}

/** Firestore can wait a minute before it retries a lost connection; restarting its network skips the wait. */
function reconnectWhenOnline({ connectivity, firestore }: Session): Unsubscribe {
  return connectivity.subscribe(({ isOnline }) => {
    if (isOnline) void Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  });
}

/** Starts the background work of a session. Returns the function that stops it. */
export function startSession(session: Session): Unsubscribe {
  const stopFunctions = [
    reconnectWhenOnline,
    startChatSync,
    startDealSync,
    startInventorySync,
    startClientSync,
    startUploadSync,
  ].map((startTask) => startTask(session));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
