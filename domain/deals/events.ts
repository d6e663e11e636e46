import type { Cancellation, DealProblem, DealStatus } from "./deal";
import type { DealFile } from "./fields";
import type { OfferTerms } from "./offer";
import type { Paper } from "./papers";
import type { ProofFields } from "./payments";
import type { ShipmentFields, TrackingFields } from "./shipment";

/** The `actorId` of an event that neither party caused. */
export const SYSTEM_ACTOR_ID = "system";

export interface OfferPayload extends OfferTerms {
  offerId: string;
  sellerId: string;
  buyerId: string;
  currency: string;
  totalMinor: number;
}

export interface CancellationPayload extends Cancellation {
  /** The sum that the seller had acknowledged. */
  paidMinor: number;
  unansweredProofIds: string[];
}

interface InstructionsPayload {
  text: string;
  previousText?: string;
}

type EmptyPayload = Record<never, never>;

/** The payload of each event type. The text of a type is `dealEvents.<type>` in the locale files. */
export interface DealEventPayloads {
  offerMade: OfferPayload;
  offerCountered: OfferPayload;
  offerAccepted: { offerId: string; totalMinor: number };
  offerRejected: { offerId: string };
  offerWithdrawn: { offerId: string };
  stockUnavailable: { itemIds: string[] };
  stockRestored: EmptyPayload;
  paymentInstructionsSet: InstructionsPayload;
  paymentInstructionsChanged: InstructionsPayload;
  deliveryDetailsSet: InstructionsPayload;
  deliveryDetailsChanged: InstructionsPayload;
  proofUploaded: ProofFields & { proofId: string; file: DealFile; isReused: boolean };
  partPaymentAcknowledged: { proofId: string; receivedMinor: number };
  paymentSettled: { proofId: string; receivedMinor: number };
  proofRejected: { proofId: string; reason: string };
  paperAdded: { paper: Paper };
  paperUpdated: { paper: Paper };
  paperRemoved: { paper: Paper };
  shipDateProposed: { date: string };
  shipDateConfirmed: { date: string };
  weatherHoldStarted: { note: string };
  weatherHoldLifted: EmptyPayload;
  shipped: ShipmentFields;
  handedOver: ShipmentFields;
  trackingCorrected: TrackingFields & { previous: TrackingFields };
  problemReported: DealProblem;
  problemWithdrawn: { problemId: string };
  completionReminder: { autoCompleteAt: number };
  deliveryConfirmed: EmptyPayload;
  autoCompleted: EmptyPayload;
  completedAlone: EmptyPayload;
  cancelRequested: { reason: string };
  cancelDeclined: { requestId: string };
  cancelWithdrawn: { requestId: string };
  cancelConfirmed: CancellationPayload;
  cancelled: CancellationPayload;
  cancelledByDeletion: CancellationPayload;
  partyDeleted: EmptyPayload;
  refundSent: { amountMinor: number; reference: string };
  refundReceived: { amountMinor: number };
}

export type DealEventType = keyof DealEventPayloads;

export type DealEventContent = {
  [Type in DealEventType]: { type: Type; payload: DealEventPayloads[Type] };
}[DealEventType];

export type UnhashedDealEvent = DealEventContent & {
  id: string;
  dealId: string;
  actorId: string;
  /** The position in the deal's log, starting at 1. */
  sequence: number;
  /** The status of the deal after this event. */
  status: DealStatus;
  at: number;
  /** The `hash` of the preceding event. It is empty for the first. */
  previousHash: string;
};

/** The document `deals/{dealId}/events/{id}`. It is never changed or deleted. */
export type DealEvent = UnhashedDealEvent & { hash: string };
