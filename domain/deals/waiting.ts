import { getCounterpartId, type Deal } from "./deal";

/** Returns the party who has to take the main step of the current status. */
function getNextActorId(deal: Deal): string | undefined {
  const { sellerId, buyerId } = deal;
  if (deal.cancelRequest) return getCounterpartId(deal, deal.cancelRequest.byUserId);
  switch (deal.status) {
    case "negotiating":
      return deal.currentOfferState === "open"
        ? getCounterpartId(deal, deal.currentOfferAuthorId)
        : undefined;
    case "agreed":
      return deal.pendingProofIds.length === 0 ? buyerId : undefined;
    case "paid":
      return deal.weatherHold || deal.shipDate?.isConfirmed === false ? undefined : sellerId;
    case "shipped":
      return deal.problem ? sellerId : buyerId;
    case "cancelled":
      return deal.refund && { due: sellerId, sent: buyerId, received: undefined }[deal.refund.state];
    case "completed":
      return undefined;
  }
}

/** Computes `Deal.waitingOnIds`. A deal does not wait on a party who has put it aside. */
export function getWaitingPartyIds(deal: Deal): string[] {
  const actorIds = [getNextActorId(deal)];
  if (deal.pendingProofIds.length > 0) actorIds.push(deal.sellerId);
  if (deal.shipDate?.isConfirmed === false) actorIds.push(getCounterpartId(deal, deal.shipDate.byUserId));
  return deal.partyIds.filter((id) => actorIds.includes(id) && !deal.archivedByIds.includes(id));
}

export function isWaitingOn(deal: Deal, userId: string): boolean {
  return deal.waitingOnIds.includes(userId);
}
