import { deleteDoc, doc, serverTimestamp, setDoc, type DocumentReference } from "firebase/firestore";

import type { Notifier } from "@/types/notifier";

import type { Session } from "../session";
import { waitForDelay } from "../sync/backoff";

const DEVICE_ID_KEY = "deviceId";
const UNREGISTER_TIMEOUT_MS = 2000;

function getTokenRef(session: Session, deviceId: string): DocumentReference {
  return doc(session.firestore, "users", session.userId, "pushTokens", deviceId);
}

export async function registerDevice(session: Session, notifier: Notifier): Promise<void> {
  const token = await notifier.register();
  const deviceId = (await session.store.getValue<string>(DEVICE_ID_KEY)) ?? session.createId();
  await session.store.setValue(DEVICE_ID_KEY, deviceId);
  await setDoc(getTokenRef(session, deviceId), { token, updatedAt: serverTimestamp() });
}

/** Removes this device's token. It gives up after a timeout, because signing out must also work offline. */
export async function unregisterDevice(session: Session): Promise<void> {
  const deviceId = await session.store.getValue<string>(DEVICE_ID_KEY);
  if (!deviceId || !session.connectivity.getState().isOnline) return;
  await Promise.race([deleteDoc(getTokenRef(session, deviceId)), waitForDelay(UNREGISTER_TIMEOUT_MS)]);
}
