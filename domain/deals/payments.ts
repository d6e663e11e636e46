import * as z from "zod";

import { calendarDateSchema } from "../common";
import { amountMinorSchema, currencySchema } from "../money";
import type { Deal } from "./deal";
import { dealShortTextSchema } from "./fields";

export const paymentAmountSchema = amountMinorSchema.min(1, "amountZero");

export const proofFieldsSchema = z.object({
  amountMinor: paymentAmountSchema,
  currency: currencySchema,
  paidOn: calendarDateSchema,
  reference: dealShortTextSchema,
});

export type ProofFields = z.infer<typeof proofFieldsSchema>;

/** The document `deals/{dealId}/proofs/{id}`. */
export interface PaymentProof extends ProofFields {
  id: string;
  dealId: string;
  uploaderId: string;
  fileUrl: string;
  mime: string;
  sha256: string;
  uploadedAt: number;
  /** Whether this buyer had attached the same file as a proof before, in any deal. */
  isReused: boolean;
  acknowledged: boolean;
  /** What the seller received, in the deal's currency. */
  receivedMinor?: number;
  /** Present when the seller answered "not received". */
  rejectionReason?: string;
}

export type ProofStatus = "pending" | "acknowledged" | "rejected";

/** Returns the rest of the deposit while that is unpaid, and otherwise all that is due. */
export function getNextPaymentMinor({ deposit, paidMinor, dueMinor }: Deal): number {
  const depositDueMinor = (deposit?.amountMinor ?? 0) - paidMinor;
  return depositDueMinor > 0 ? Math.min(depositDueMinor, dueMinor) : dueMinor;
}

/** Returns the unpaid deposit or all that is due, whichever `proof` is nearer to. */
export function getExpectedPaymentMinor(
  deal: Deal,
  proof: Pick<ProofFields, "amountMinor" | "currency">,
): number {
  const nextPaymentMinor = getNextPaymentMinor(deal);
  const isNearerToDue =
    proof.currency === deal.currency && proof.amountMinor > (nextPaymentMinor + deal.dueMinor) / 2;
  return isNearerToDue ? deal.dueMinor : nextPaymentMinor;
}

/** A proof matches when it is in the deal's currency and equals the unpaid deposit or all that is due. */
export function isProofMismatch(deal: Deal, proof: Pick<ProofFields, "amountMinor" | "currency">): boolean {
  return proof.currency !== deal.currency || proof.amountMinor !== getExpectedPaymentMinor(deal, proof);
}
