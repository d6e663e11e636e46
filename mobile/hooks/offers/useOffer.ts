import type { OfferState, OfferTerms, RecordedOffer } from "@hatchport/domain";

import { useDealContext } from "../deals/useDealContext";

type OfferWithState = OfferTerms & { state: OfferState };

interface OfferWithPrevious {
  /** Undefined while an earlier offer loads. */
  offer?: OfferWithState;
  previousOffer?: OfferWithState;
}

function toOfferWithState(offer: RecordedOffer | undefined): OfferWithState | undefined {
  return offer && { ...offer.event.payload, state: offer.state };
}

/** Takes the current offer from the deal, which is always on the device and decides the available actions. */
export function useOffer(offerId: string): OfferWithPrevious {
  const { deal, offersById } = useDealContext();
  const recorded = offersById.get(offerId);
  const previousOffer = toOfferWithState(
    [...offersById.values()].find(({ number }) => number + 1 === recorded?.number),
  );
  if (offerId !== deal.currentOfferId) return { offer: toOfferWithState(recorded), previousOffer };
  const { items: lines, shippingTerms, deposit, currentOfferState: state } = deal;
  const note = recorded?.event.payload.note ?? "";
  return { offer: { lines, shippingTerms, deposit, state, note }, previousOffer };
}
