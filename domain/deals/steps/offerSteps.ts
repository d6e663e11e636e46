import { AppError } from "../../common";
import type { Deal } from "../deal";
import { getLinesTotal, type OfferState, type OfferTerms } from "../offer";
import { getLineItemIds, resolveOfferLines } from "../stock";
import type { DealCommandContext, Step, StepBuilders } from "./step";

function assertNoBlock({ sellerId, buyerId }: Deal, { isBlocked }: DealCommandContext): void {
  if (isBlocked) throw new AppError("blocked", `A block exists between ${sellerId} and ${buyerId}`);
}

export function buildOfferStep(
  deal: Deal,
  command: { clientId: string; terms: OfferTerms },
  context: DealCommandContext,
): Step {
  assertNoBlock(deal, context);
  const { sellerId, buyerId, currency } = deal;
  const offerId = command.clientId;
  const lines = resolveOfferLines(deal, command.terms.lines, context.items);
  const terms = { ...command.terms, lines, currency, totalMinor: getLinesTotal(lines) };
  const previousOfferId = deal.offerCount > 0 ? deal.currentOfferId : undefined;
  const isCounter = previousOfferId !== undefined && deal.currentOfferState === "open";
  return {
    changes: {
      items: lines,
      itemIds: getLineItemIds(lines),
      totalMinor: terms.totalMinor,
      shippingTerms: terms.shippingTerms,
      deposit: terms.deposit,
      currentOfferId: offerId,
      currentOfferAuthorId: context.actorId,
      currentOfferState: "open",
      offerCount: deal.offerCount + 1,
      unavailableItemIds: [],
    },
    event: {
      type: isCounter ? "offerCountered" : "offerMade",
      payload: { ...terms, offerId, sellerId, buyerId },
    },
    offerUpdate: isCounter ? { id: previousOfferId, state: "countered" } : undefined,
    newOffer: {
      ...terms,
      id: offerId,
      dealId: deal.id,
      fromUserId: context.actorId,
      state: "open",
      previousOfferId,
      createdAt: context.now,
    },
  };
}

/** Adds to `step` the closing of the open offer. */
export function closeOffer(deal: Deal, state: OfferState, step: Step): Step {
  return {
    ...step,
    changes: { ...step.changes, currentOfferState: state, unavailableItemIds: [] },
    offerUpdate: { id: deal.currentOfferId, state },
  };
}

export const OFFER_STEPS = {
  counterOffer: buildOfferStep,
  renewOffer: buildOfferStep,

  acceptOffer(deal, { offerId }, context) {
    assertNoBlock(deal, context);
    return closeOffer(deal, "accepted", {
      changes: { status: "agreed" },
      event: { type: "offerAccepted", payload: { offerId, totalMinor: deal.totalMinor } },
    });
  },

  rejectOffer: (deal, { offerId }) =>
    closeOffer(deal, "rejected", { changes: {}, event: { type: "offerRejected", payload: { offerId } } }),

  withdrawOffer: (deal, { offerId }) =>
    closeOffer(deal, "withdrawn", { changes: {}, event: { type: "offerWithdrawn", payload: { offerId } } }),
} satisfies Partial<StepBuilders>;
