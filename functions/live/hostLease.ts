import { HOST_ABSENCE_TIMEOUT_MS, HOST_HEARTBEAT_INTERVAL_MS } from "@hatchport/domain";
import type { CollectionReference } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";

/** The document `streamLeases/{streamId}`. It is separate from the stream so that no viewer reads a heartbeat. */
interface HostLease {
  expiresAt: number;
}

export function getLeasesRef(): CollectionReference {
  return getDatabase().collection("streamLeases");
}

export function encodeLease(now: number): object {
  const lease: HostLease = { expiresAt: now + HOST_HEARTBEAT_INTERVAL_MS + HOST_ABSENCE_TIMEOUT_MS };
  return encodeDocument(lease);
}

export async function renewLease(streamId: string, now: number): Promise<void> {
  await getLeasesRef().doc(streamId).set(encodeLease(now));
}

export async function isLeaseExpired(streamId: string, now: number): Promise<boolean> {
  const lease = decodeSnapshot<HostLease>(await getLeasesRef().doc(streamId).get());
  return lease !== undefined && lease.expiresAt < now;
}
