import type { Cancellation, Deal, Refund } from "../deal";
import { closeOffer } from "./offerSteps";
import type { Step, StepBuilders } from "./step";

/** Ends a deal, and with it every request that still waits for an answer. */
export function getClosingChanges(status: "completed" | "cancelled"): Partial<Deal> {
  return { status, cancelRequest: undefined, shipDate: undefined, weatherHold: undefined };
}

export function createRefund(paidMinor: number): Refund | undefined {
  return paidMinor > 0 ? { state: "due", amountMinor: paidMinor, reference: "" } : undefined;
}

export function buildCancellationStep(
  deal: Deal,
  type: "cancelled" | "cancelConfirmed" | "cancelledByDeletion",
  { byUserId, reason }: Omit<Cancellation, "fromStatus">,
): Step {
  const { paidMinor, pendingProofIds } = deal;
  const cancellation = { byUserId, reason, fromStatus: deal.status };
  const step: Step = {
    changes: { ...getClosingChanges("cancelled"), cancellation, refund: createRefund(paidMinor) },
    event: { type, payload: { ...cancellation, paidMinor, unansweredProofIds: pendingProofIds } },
  };
  if (deal.currentOfferState !== "open") return step;
  return closeOffer(deal, deal.currentOfferAuthorId === byUserId ? "withdrawn" : "rejected", step);
}

export const CANCELLATION_STEPS = {
  cancelDeal: (deal, { reason }, { actorId }) =>
    buildCancellationStep(deal, "cancelled", { byUserId: actorId, reason }),

  requestCancel: (_deal, { clientId, reason }, { actorId }) => ({
    changes: { cancelRequest: { id: clientId, byUserId: actorId, reason } },
    event: { type: "cancelRequested", payload: { reason } },
  }),

  confirmCancel: (deal) => buildCancellationStep(deal, "cancelConfirmed", deal.cancelRequest!),

  declineCancel: (_deal, { requestId }) => ({
    changes: { cancelRequest: undefined },
    event: { type: "cancelDeclined", payload: { requestId } },
  }),

  withdrawCancel: (_deal, { requestId }) => ({
    changes: { cancelRequest: undefined },
    event: { type: "cancelWithdrawn", payload: { requestId } },
  }),

  markRefundSent: ({ paidMinor: amountMinor }, { reference }) => ({
    changes: { refund: { state: "sent", amountMinor, reference } },
    event: { type: "refundSent", payload: { amountMinor, reference } },
  }),

  confirmRefund: (deal) => ({
    changes: { refund: { ...deal.refund!, state: "received" } },
    event: { type: "refundReceived", payload: { amountMinor: deal.paidMinor } },
  }),
} satisfies Partial<StepBuilders>;
