import { useLocalSearchParams } from "expo-router";
import Handshake from "lucide-react-native/icons/handshake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardListSkeleton, MissingScreen } from "@/components/core";
import { DealProvider } from "@/components/deals/DealProvider";
import { DealDetail } from "@/components/deals/detail/DealDetail";
import { useDeal } from "@/hooks/deals/useDeals";

export default function DealScreen(): ReactElement {
  const { t } = useTranslation();
  const { dealId } = useLocalSearchParams<{ dealId: string }>();
  const deal = useDeal(dealId);
  if (deal.data) {
    return (
      <DealProvider key={dealId} deal={deal.data}>
        <DealDetail />
      </DealProvider>
    );
  }
  const notFound = { icon: Handshake, title: t("deals.notFound.title"), hint: t("deals.notFound.hint") };
  return <MissingScreen screenTitle={t("deals.title")} state={deal} skeleton={<CardListSkeleton />} notFound={notFound} />;
}
