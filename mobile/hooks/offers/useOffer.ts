import type { Deal, Offer, OfferTerms } from "@hatchport/domain";

import { useOffers } from "../deals/useDealSources";

interface OfferWithPrevious {
  /** Undefined while an earlier offer loads. */
  offer?: OfferTerms & Pick<Offer, "state">;
  previousOffer?: Offer;
}

/** Takes the current offer from `deal`, which is always on the device and decides the available actions. */
export function useOffer(deal: Deal, offerId: string): OfferWithPrevious {
  const { data: offers } = useOffers(deal.id);
  const storedOffer = offers?.find(({ id }) => id === offerId);
  const previousOffer = offers?.find(({ id }) => id === storedOffer?.previousOfferId);
  if (offerId !== deal.currentOfferId) return { offer: storedOffer, previousOffer };
  const { items: lines, shippingTerms, deposit, currentOfferState: state } = deal;
  return { offer: { lines, shippingTerms, deposit, state, note: storedOffer?.note ?? "" }, previousOffer };
}
