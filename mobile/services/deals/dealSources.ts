import type { DealEvent, DealText, DealTextBatch, Offer, PaymentProof } from "@hatchport/domain";
import { collection, orderBy, query } from "firebase/firestore";

import { listenToQuery } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";

/** Reports a whole subcollection of a deal, oldest first, and keeps it for reading offline. */
function createSource<Document>(dealId: string, name: string, orderField: string): LiveSource<Document[]> {
  const path = `deals/${dealId}/${name}`;
  return {
    key: path,
    isStored: true,
    listen: ({ firestore }, observer) =>
      listenToQuery(query(collection(firestore, path), orderBy(orderField)), observer),
  };
}

export function getOffersSource(dealId: string): LiveSource<Offer[]> {
  return createSource(dealId, "offers", "createdAt");
}

export function getProofsSource(dealId: string): LiveSource<PaymentProof[]> {
  return createSource(dealId, "proofs", "uploadedAt");
}

export function getEventsSource(dealId: string): LiveSource<DealEvent[]> {
  return createSource(dealId, "events", "sequence");
}

/** Reports the translated texts of a deal. Look one up with `findDealText`. */
export function getTextsSource(dealId: string): LiveSource<DealText[]> {
  const source = createSource<DealTextBatch>(dealId, "texts", "sequence");
  return {
    ...source,
    listen: (session, { next, error }) =>
      source.listen(session, { next: (batches) => next(batches.flatMap((batch) => batch.texts)), error }),
  };
}
