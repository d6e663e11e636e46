import { HOST_ABSENCE_TIMEOUT_MS, HOST_HEARTBEAT_INTERVAL_MS } from "@hatchport/domain";
import type { CollectionReference, Transaction } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";

/** The document `streamLeases/{streamId}`. It is separate from the stream so that no viewer reads a heartbeat. */
interface HostLease {
  expiresAt: number;
}

export function getLeasesRef(): CollectionReference {
  return getDatabase().collection("streamLeases");
}

export function renewLease(transaction: Transaction, streamId: string, now: number): void {
  const lease: HostLease = { expiresAt: now + HOST_HEARTBEAT_INTERVAL_MS + HOST_ABSENCE_TIMEOUT_MS };
  transaction.set(getLeasesRef().doc(streamId), encodeDocument(lease));
}

export async function isLeaseExpired(
  transaction: Transaction,
  streamId: string,
  now: number,
): Promise<boolean> {
  const lease = decodeSnapshot<HostLease>(await transaction.get(getLeasesRef().doc(streamId)));
  return lease !== undefined && lease.expiresAt < now;
}
