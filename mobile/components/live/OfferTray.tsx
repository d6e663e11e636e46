import { getCounterpartId, type Stream } from "@hatchport/domain";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, EmptyState, Sheet, Text } from "@/components/core";
import { OfferCard } from "@/components/offers/OfferCard";
import { useStreamDeals } from "@/hooks/live/useStreamDeals";
import { useSession } from "@/hooks/useAppContext";
import { getTraderName } from "@/utils/traderName";

/** The current offer of each deal made during the stream: all of them for the host, their own for a bidder. */
export function OfferTray({ stream, onClose }: { stream: Stream; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const deals = useStreamDeals(stream);
  return (
    <Sheet isOpen title={t("live.offers.title")} onClose={onClose}>
      {deals.length === 0 && (
        <View className="-mx-gutter">
          <EmptyState icon={Tag} title={t("live.offers.emptyTitle")} hint={t("live.offers.emptyHint")} />
        </View>
      )}
      {deals.map((deal) => {
        const counterpart = deal.parties[getCounterpartId(deal, userId)];
        return (
          <View key={deal.id} testID="tray-offer" className="gap-2">
            <View className="flex-row items-center gap-2">
              <Avatar trader={counterpart} size={32} />
              <Text variant="strong" numberOfLines={1} className="flex-1">
                {getTraderName(counterpart, t)}
              </Text>
            </View>
            <OfferCard dealId={deal.id} offerId={deal.currentOfferId} />
          </View>
        );
      })}
    </Sheet>
  );
}
