import { AppError } from "../common";
import {
  verifyEventChain,
  type Deal,
  type DealEvent,
  type DealText,
  type OfferState,
  type ProofStatus,
} from "../deals";

type EventOfType<Type extends DealEvent["type"]> = Extract<DealEvent, { type: Type }>;

export interface RecordedOffer {
  /** The position among the deal's offers, starting at 1. */
  number: number;
  event: EventOfType<"offerMade" | "offerCountered">;
  state: OfferState;
}

export interface RecordedProof {
  /** The position among the deal's proofs, starting at 1. */
  number: number;
  event: EventOfType<"proofUploaded">;
  /** The seller's latest answer. */
  answer?: EventOfType<"partPaymentAcknowledged" | "paymentSettled" | "proofRejected">;
}

/** A deal with its verified log. Offers and proofs are read from the log, so the fingerprint covers them. */
export interface DealRecord {
  deal: Deal;
  events: DealEvent[];
  offersById: Map<string, RecordedOffer>;
  proofsById: Map<string, RecordedProof>;
  textsByOriginal: Map<string, DealText[]>;
}

export function collectOffers(deal: Deal, events: DealEvent[]): Map<string, RecordedOffer> {
  const offers = new Map<string, RecordedOffer>();
  for (const event of events) {
    if (event.type === "offerMade" || event.type === "offerCountered") {
      // An earlier offer that no later event rejects or withdraws was countered.
      const state = event.payload.offerId === deal.currentOfferId ? deal.currentOfferState : "countered";
      offers.set(event.payload.offerId, { number: offers.size + 1, event, state });
    }
    if (event.type === "offerRejected") offers.get(event.payload.offerId)!.state = "rejected";
    if (event.type === "offerWithdrawn") offers.get(event.payload.offerId)!.state = "withdrawn";
  }
  return offers;
}

export function getProofStatus({ answer }: Pick<RecordedProof, "answer">): ProofStatus {
  if (!answer) return "pending";
  return answer.type === "proofRejected" ? "rejected" : "acknowledged";
}

export function collectProofs(events: DealEvent[]): Map<string, RecordedProof> {
  const proofs = new Map<string, RecordedProof>();
  for (const event of events) {
    switch (event.type) {
      case "proofUploaded":
        proofs.set(event.payload.proofId, { number: proofs.size + 1, event });
        break;
      case "partPaymentAcknowledged":
      case "paymentSettled":
      case "proofRejected":
        proofs.get(event.payload.proofId)!.answer = event;
    }
  }
  return proofs;
}

function groupTexts(texts: DealText[]): Map<string, DealText[]> {
  const groups = new Map<string, DealText[]>();
  for (const text of texts) groups.set(text.original, [...(groups.get(text.original) ?? []), text]);
  return groups;
}

/** Throws `recordUnverified` unless `events`, oldest first, are the complete and unchanged log of `deal`. */
export function buildDealRecord(deal: Deal, events: DealEvent[], texts: DealText[]): DealRecord {
  if (!verifyEventChain(deal, events)) {
    throw new AppError(
      "recordUnverified",
      `The ${events.length} events of dealId=${deal.id} do not form a chain that ends in lastEventHash`,
    );
  }
  return {
    deal,
    events,
    offersById: collectOffers(deal, events),
    proofsById: collectProofs(events),
    textsByOriginal: groupTexts(texts),
  };
}
