import { getCounterpartId, type Deal } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDealContext } from "@/hooks/deals/useDealContext";
import { createCounterOfferValues } from "@/hooks/offers/offerFormValues";
import { useOfferForm } from "@/hooks/offers/useOfferForm";
import { useProfile } from "@/hooks/useAppContext";

import { OfferFields } from "./form/OfferFields";
import { OfferFormSheet } from "./form/OfferFormSheet";

/** Answers the open offer of `deal` with other terms, or follows one that was rejected or withdrawn. */
export function CounterOfferSheet({ deal, onClose }: { deal: Deal; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [initialValues] = useState(() => createCounterOfferValues(profile, deal));
  const form = useOfferForm(initialValues);
  const latestDeal = useDealContext().deal;
  // If the offer is withdrawn while this form is open, the typed terms are sent as a new offer.
  const { currentOfferState } = latestDeal.currentOfferId === deal.currentOfferId ? latestDeal : deal;
  const type = currentOfferState === "open" ? "counterOffer" : "renewOffer";
  return (
    <OfferFormSheet
      title={t(type === "counterOffer" ? "dealEvents.offerCountered" : "dealEvents.offerMade")}
      form={form}
      buildCommand={({ terms }) => ({ type, dealId: deal.id, offerId: deal.currentOfferId, terms })}
      onClose={onClose}
    >
      <OfferFields form={form} otherUserId={getCounterpartId(deal, profile.id)} />
    </OfferFormSheet>
  );
}
