import type { CollectionReference, DocumentReference } from "firebase-admin/firestore";

import { getUserRef } from "../chat/references";
import { getDatabase } from "../common/firestore";

export function getDealsRef(): CollectionReference {
  return getDatabase().collection("deals");
}

export function getDealRef(dealId: string): DocumentReference {
  return getDealsRef().doc(dealId);
}

export function getDealCollection(
  dealId: string,
  name: "offers" | "proofs" | "events" | "texts",
): CollectionReference {
  return getDealRef(dealId).collection(name);
}

/** Exists once `buyerId` has attached a file with this hash as a proof. No client can read it. */
export function getProofHashRef(buyerId: string, sha256: string): DocumentReference {
  return getUserRef(buyerId).collection("proofHashes").doc(sha256);
}
