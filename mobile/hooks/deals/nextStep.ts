import {
  ACTIVE_DEAL_STATUSES,
  getNextPaymentMinor,
  hasDeletedParty,
  isWaitingOn,
  type Deal,
} from "@hatchport/domain";
import type { ParseKeys } from "i18next";

/** Returns the key of the text that says what a deal waits for, or undefined when nothing is left to do. */
export function getNextStepKey(deal: Deal, userId: string): ParseKeys | undefined {
  const isAbandoned = ACTIVE_DEAL_STATUSES.includes(deal.status) && hasDeletedParty(deal);
  if (isAbandoned && !isWaitingOn(deal, userId)) return "dealEvents.partyDeleted";
  // Whoever asked to cancel can still owe an answer to a proof or a ship date.
  const hasOtherOwnStep = deal.cancelRequest?.byUserId === userId && isWaitingOn(deal, userId);
  if (deal.cancelRequest && !hasOtherOwnStep) return "dealEvents.cancelRequested";
  if (deal.pendingProofIds.length > 0) return "deals.nextStep.checkProof";
  if (deal.shipDate?.isConfirmed === false) return "dealEvents.shipDateProposed";
  switch (deal.status) {
    case "negotiating":
      if (deal.currentOfferState !== "open") return "deals.nextStep.renewOffer";
      return deal.unavailableItemIds.length > 0
        ? "dealEvents.stockUnavailable"
        : "deals.nextStep.answerOffer";
    case "agreed":
      return getNextPaymentMinor(deal) < deal.dueMinor ? "deals.nextStep.payDeposit" : "deals.nextStep.pay";
    case "paid":
      return deal.weatherHold ? "dealEvents.weatherHoldStarted" : "deals.nextStep.ship";
    case "shipped":
      return deal.problem ? "dealEvents.problemReported" : "deals.nextStep.confirmDelivery";
    case "cancelled":
      if (deal.refund?.state === "due") return "refundStates.due";
      return deal.refund?.state === "sent" ? "dealEvents.refundSent" : undefined;
    case "completed":
      return undefined;
  }
}
