import { getCounterpartId, isWaitingOn } from "@hatchport/domain";
import Handshake from "lucide-react-native/icons/handshake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "@/components/core";
import { OfferTermsView } from "@/components/offers/OfferTermsView";
import { getNextStepKey } from "@/hooks/deals/nextStep";
import { useActorName } from "@/hooks/deals/useActorName";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useOffer } from "@/hooks/offers/useOffer";
import { useProfile } from "@/hooks/useAppContext";

import { DealStatusPill } from "../DealStatusPill";
import { TitleBand } from "../TitleBand";
import { DealProgress } from "./DealProgress";

function NextStep(): ReactElement | null {
  const { t } = useTranslation();
  const { deal } = useDealContext();
  const userId = useProfile().id;
  const counterpartName = useActorName(getCounterpartId(deal, userId));
  const nextStepKey = getNextStepKey(deal, userId);
  if (!nextStepKey) return null;
  const isOwnTurn = isWaitingOn(deal, userId);
  return (
    <View>
      <Text variant="heading" className="text-center">
        {t(nextStepKey)}
      </Text>
      {deal.waitingOnIds.some((partyId) => !deal.parties[partyId].isDeleted) && (
        <Text variant="label" color={isOwnTurn ? "accent" : "muted"} className="text-center">
          {isOwnTurn ? t("deals.yourTurn") : t("deals.waitingFor", { name: counterpartName })}
        </Text>
      )}
    </View>
  );
}

/** The status, progress and current terms of a deal. */
export function DealSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { deal } = useDealContext();
  const isSeller = deal.sellerId === useProfile().id;
  const { offer, previousOffer } = useOffer(deal.currentOfferId);
  return (
    <Card testID="deal-summary">
      <TitleBand
        icon={Handshake}
        title={t(isSeller ? "deals.ownSale" : "deals.ownPurchase")}
        isActive={deal.status !== "cancelled"}
      >
        <DealStatusPill status={deal.status} />
      </TitleBand>
      <View className="gap-2 border-b border-line p-3.5">
        <DealProgress deal={deal} />
        <NextStep />
      </View>
      {offer && (
        <View className="p-3.5">
          <OfferTermsView
            isCurrent
            terms={offer}
            previousTerms={offer.state === "open" ? previousOffer : undefined}
          />
        </View>
      )}
    </Card>
  );
}
