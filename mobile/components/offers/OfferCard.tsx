import type { OfferState } from "@hatchport/domain";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card, Icon, InlineLoadState, Skeleton, StatusPill, Text, type Tone } from "@/components/core";
import { ActionButtons } from "@/components/deals/actions/ActionButtons";
import { OFFER_ACTIONS } from "@/components/deals/actions/actionPlacement";
import { DealProvider } from "@/components/deals/DealProvider";
import { DealStatusPill } from "@/components/deals/DealStatusPill";
import { StaleDealNotice } from "@/components/deals/StaleDealNotice";
import { TitleBand } from "@/components/deals/TitleBand";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useDeal } from "@/hooks/deals/useDeals";
import { useOffer } from "@/hooks/offers/useOffer";

import { OfferTermsView } from "./OfferTermsView";

const STATE_TONES: Record<OfferState, Tone> = {
  open: "warning",
  countered: "neutral",
  accepted: "success",
  rejected: "danger",
  withdrawn: "neutral",
};

function OfferPlaceholder({ error }: { error: Error | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <View className="h-32 rounded-input bg-field" />
    </Skeleton>
  );
  return (
    <>
      <TitleBand icon={Tag} title={t("offers.offer")} isActive={false} />
      <View className="p-3.5">
        <InlineLoadState error={error} skeleton={skeleton} />
      </View>
    </>
  );
}

function OfferCardContent({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation();
  const { deal, events, availableActions } = useDealContext();
  const { offer, previousOffer } = useOffer(offerId);
  if (!offer) return <OfferPlaceholder error={events.error} />;
  const isCurrent = offerId === deal.currentOfferId;
  const actions = availableActions.filter((action) => isCurrent && OFFER_ACTIONS.includes(action));
  return (
    <>
      <TitleBand
        icon={Tag}
        title={t(previousOffer?.state === "countered" ? "dealEvents.offerCountered" : "offers.offer")}
        isActive={offer.state === "open" || offer.state === "accepted"}
      >
        <StatusPill label={t(`offerStates.${offer.state}`)} tone={STATE_TONES[offer.state]} />
      </TitleBand>
      <View className="gap-3 p-3.5">
        <OfferTermsView terms={offer} previousTerms={previousOffer} isCurrent={isCurrent} />
        {actions.length > 0 && (
          <>
            <StaleDealNotice />
            <ActionButtons actions={actions} />
          </>
        )}
      </View>
      {isCurrent && (
        <Pressable
          role="button"
          onPress={() => router.push(`/deal/${deal.id}`)}
          className="min-h-12 flex-row items-center gap-1 border-t border-line pl-3.5 pr-2 active:bg-field"
        >
          <Text variant="strong" color="accent" className="flex-1">
            {t("offers.viewDeal")}
          </Text>
          <DealStatusPill status={deal.status} />
          <Icon icon={ChevronRight} color="muted" />
        </Pressable>
      )}
    </>
  );
}

/** One offer of a deal. The current offer carries the actions that answer it. */
export function OfferCard({ dealId, offerId }: { dealId: string; offerId: string }): ReactElement {
  const { data: deal, error } = useDeal(dealId);
  return (
    <Card testID="offer-card">
      {deal ? (
        <DealProvider deal={deal}>
          <OfferCardContent offerId={offerId} />
        </DealProvider>
      ) : (
        <OfferPlaceholder error={error} />
      )}
    </Card>
  );
}
