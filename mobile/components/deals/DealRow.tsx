import { getCounterpartId, isWaitingOn, type Deal } from "@hatchport/domain";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, StatusPill, Text } from "@/components/core";
import { getNextStepKey } from "@/hooks/deals/nextStep";
import { useProfile } from "@/hooks/useAppContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { formatRecentInstant } from "@/utils/dateFormat";
import { getTraderName } from "@/utils/traderName";

import { DealStatusPill } from "./DealStatusPill";

interface DealRowProps {
  deal: Deal;
  /** In a list of one trader's deals, the user's role takes the place of that trader. */
  hidesCounterpart?: boolean;
}

export const DealRow = memo(function DealRow({ deal, hidesCounterpart }: DealRowProps): ReactElement {
  const { t } = useTranslation();
  const { id: userId, language } = useProfile();
  const formatMoney = useMoneyFormat();
  const counterpart = deal.parties[getCounterpartId(deal, userId)];
  const roleTitle = t(deal.sellerId === userId ? "deals.ownSale" : "deals.ownPurchase");
  const [firstLine, ...otherLines] = deal.items.filter((line) => !line.isCost);
  const isOwnTurn = isWaitingOn(deal, userId);
  const nextStepKey = getNextStepKey(deal, userId);
  const isStepImplied = isOwnTurn && nextStepKey === "deals.nextStep.answerOffer";
  return (
    <Pressable
      role="button"
      testID="deal-row"
      onPress={() => router.push(`/deal/${deal.id}`)}
      className="flex-row gap-3 pl-gutter pt-3 active:bg-field"
    >
      {!hidesCounterpart && <Avatar trader={counterpart} size={48} />}
      <View className="flex-1 gap-1 border-b border-field pb-3 pr-gutter">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {hidesCounterpart ? roleTitle : getTraderName(counterpart, t)}
          </Text>
          <Text variant="strong">{formatMoney(deal.totalMinor, deal.currency)}</Text>
        </View>
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="detail" color="secondary" numberOfLines={2} className="shrink">
            {firstLine.quantity > 1 && `${firstLine.quantity} × `}
            {firstLine.description}
          </Text>
          {otherLines.length > 0 && (
            <Text variant="label" color="secondary">
              +{otherLines.length}
            </Text>
          )}
          <Text variant="caption" color="muted" className="ml-auto shrink-0 pl-1">
            {formatRecentInstant(deal.lastEventAt, language)}
          </Text>
        </View>
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <DealStatusPill status={deal.status} />
          {isOwnTurn && <StatusPill tone="accent" label={t("deals.yourTurn")} />}
          {nextStepKey && !isStepImplied && (
            <Text variant="caption" color={isOwnTurn ? "accent" : "muted"} className="max-w-full">
              {t(nextStepKey)}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
});
