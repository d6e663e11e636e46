import {
  HOST_HEARTBEAT_INTERVAL_MS,
  isPresent,
  PRESENCE_INTERVAL_MS,
  type Presence,
  type ProfileFormValues,
} from "@hatchport/domain";
import {
  deleteDoc,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from "firebase/firestore";

import type { Session } from "../session";
import { decodeSnapshot, type Unsubscribe } from "../sync/listen";
import { getStreamCollection, sendStreamCommand } from "./streamService";

const MAX_LISTED_VIEWERS = 50;

/** A lost heartbeat needs no handling: the next one follows, and the server applies its timeouts. */
function ignoreFailure(): void {}

/** Sends a heartbeat now, at each interval, and as soon as the device is back online. */
function startHeartbeat(
  session: Session,
  intervalMs: number,
  sendHeartbeat: () => Promise<void>,
): Unsubscribe {
  function sendIfOnline(): void {
    if (session.connectivity.getState().isOnline) sendHeartbeat().catch(ignoreFailure);
  }

  sendIfOnline();
  const timer = setInterval(sendIfOnline, intervalMs);
  const unsubscribe = session.connectivity.subscribe(sendIfOnline);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Keeps the user counted in the room. No other client listens to presence, so this costs them no reads. */
export function startPresence(
  session: Session,
  streamId: string,
  { displayName, country, language }: ProfileFormValues,
): Unsubscribe {
  const presenceRef = doc(getStreamCollection(session, streamId, "presence"), session.userId);
  const stopHeartbeat = startHeartbeat(session, PRESENCE_INTERVAL_MS, () =>
    setDoc(presenceRef, { displayName, country, language, at: serverTimestamp() }),
  );
  return () => {
    stopHeartbeat();
    deleteDoc(presenceRef).catch(ignoreFailure);
  };
}

export function startHostHeartbeat(session: Session, streamId: string): Unsubscribe {
  return startHeartbeat(session, HOST_HEARTBEAT_INTERVAL_MS, () =>
    sendStreamCommand(session, streamId, { type: "heartbeat" }),
  );
}

/** Returns up to 50 people in the room, by name. */
export async function listPresentUsers(session: Session, streamId: string): Promise<Presence[]> {
  const presenceRef = getStreamCollection(session, streamId, "presence");
  const { docs } = await getDocsFromServer(
    query(presenceRef, orderBy("at", "desc"), limit(MAX_LISTED_VIEWERS)),
  );
  const presences = docs.map(decodeSnapshot<Presence>);
  // The newest heartbeat stands for the server's time, because the device's clock may be wrong.
  return presences
    .filter((presence) => isPresent(presence, presences[0].at))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
