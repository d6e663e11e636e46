import { MARKETPLACE_NAME, type ListingRef } from "@hatchport/domain";
import Link from "lucide-react-native/icons/link";
import Turtle from "lucide-react-native/icons/turtle";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface ListingSummaryProps {
  listing: ListingRef;
  maxTitleLines?: number;
  /** Shown beside the price. */
  status?: ReactNode;
}

/** The source, title and price of a listing. Without a preview, its URL stands in for the title. */
export function ListingSummary({ listing, maxTitleLines, status }: ListingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { source, title, url, priceMinor, currency } = listing;
  const price = priceMinor && currency ? formatMoney(priceMinor, currency) : undefined;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={source === "marketplace" ? Link : Turtle} color="muted" size={14} />
        <Text variant="caption" color="muted">
          {source === "marketplace" ? MARKETPLACE_NAME : t("tabs.inventory")}
        </Text>
      </View>
      {title ? (
        <Text variant="strong" numberOfLines={maxTitleLines}>
          {title}
        </Text>
      ) : (
        <Text variant="detail" color="accent">
          {url}
        </Text>
      )}
      {(price || status) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {price && <Text variant="heading">{price}</Text>}
          {status}
        </View>
      )}
    </View>
  );
}
