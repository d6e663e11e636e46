import type { TraderSummary } from "../users";
import type { DealFile } from "./fields";
import type { DealLine, Deposit, OfferState } from "./offer";
import type { Paper } from "./papers";
import type { ProblemKind, Shipment } from "./shipment";

export const DEAL_STATUSES = ["negotiating", "agreed", "paid", "shipped", "completed", "cancelled"] as const;
export type DealStatus = (typeof DEAL_STATUSES)[number];

export const ACTIVE_DEAL_STATUSES: DealStatus[] = ["negotiating", "agreed", "paid", "shipped"];

export type DealRole = "seller" | "buyer";

/** Payment instructions or delivery details. They are never translated. */
export interface DealInstructions {
  text: string;
  savedAt: number;
  /** Present once the text has been changed. */
  previousText?: string;
}

export interface DealProblem {
  id: string;
  kind: ProblemKind;
  description: string;
  photos: DealFile[];
}

export interface Cancellation {
  /** The party who cancelled, asked to cancel, or deleted their account. */
  byUserId: string;
  reason: string;
  fromStatus: DealStatus;
}

export interface Refund {
  state: "due" | "sent" | "received";
  amountMinor: number;
  reference: string;
}

/** The document `deals/{id}`, written only by the server. */
export interface Deal {
  id: string;
  conversationId: string;
  sellerId: string;
  buyerId: string;
  partyIds: string[];
  parties: Record<string, TraderSummary>;
  /** Whether the parties' countries differed when the deal began. */
  isCrossBorder: boolean;
  status: DealStatus;

  /** The terms of the current offer. */
  items: DealLine[];
  itemIds: string[];
  currency: string;
  totalMinor: number;
  shippingTerms: string;
  deposit?: Deposit;
  currentOfferId: string;
  currentOfferAuthorId: string;
  currentOfferState: OfferState;
  offerCount: number;
  /** The items of which the seller has fewer left than the open offer needs. */
  unavailableItemIds: string[];

  paymentInstructions?: DealInstructions;
  deliveryDetails?: DealInstructions;
  /** The sum that the seller has acknowledged. */
  paidMinor: number;
  /** What the buyer still owes. It is 0 unless the status is `agreed`. */
  dueMinor: number;
  pendingProofIds: string[];
  proofCount: number;

  papers: Paper[];
  shipDate?: { id: string; date: string; byUserId: string; isConfirmed: boolean };
  weatherHold?: { byUserId: string; note: string };
  shipment?: Shipment;
  problem?: DealProblem;
  /** When a shipped deal completes by itself. Absent while a problem or a cancel request is open. */
  autoCompleteAt?: number;
  /** When the scheduled function next acts: first the reminder, then the completion. */
  nextSweepAt?: number;

  cancelRequest?: { id: string; byUserId: string; reason: string };
  cancellation?: Cancellation;
  refund?: Refund;

  /** The parties whose turn it is. */
  waitingOnIds: string[];
  /** The parties who have put the deal aside. Any new event empties it. */
  archivedByIds: string[];
  eventCount: number;
  lastEventHash: string;
  lastEventAt: number;
  createdAt: number;
  updatedAt: number;
}

type DealParties = Pick<Deal, "sellerId" | "buyerId">;

/** Returns undefined for a user who is not a party. */
export function getDealRole({ sellerId, buyerId }: DealParties, userId: string): DealRole | undefined {
  if (userId === sellerId) return "seller";
  return userId === buyerId ? "buyer" : undefined;
}

export function getCounterpartId({ sellerId, buyerId }: DealParties, userId: string): string {
  return userId === sellerId ? buyerId : sellerId;
}

export function isBeforePayment({ status }: Deal): boolean {
  return status === "negotiating" || status === "agreed";
}
