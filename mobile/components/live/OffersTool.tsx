import { isWaitingOn, type Stream } from "@hatchport/domain";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStreamDeals } from "@/hooks/live/useStreamDeals";
import { useSession } from "@/hooks/useAppContext";

import { ToolButton } from "./ToolButton";

/** Opens the offer tray, and counts the offers that wait for the user. A bidder sees it after their first offer. */
export function OffersTool({ stream, onPress }: { stream: Stream; onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const deals = useStreamDeals(stream);
  if (deals.length === 0 && userId !== stream.hostId) return null;
  const waitingDeals = deals.filter(
    (deal) => isWaitingOn(deal, userId) && deal.unavailableItemIds.length === 0,
  );
  return (
    <ToolButton
      icon={Tag}
      label={t("live.offers.title")}
      badgeCount={waitingDeals.length}
      onPress={onPress}
    />
  );
}
