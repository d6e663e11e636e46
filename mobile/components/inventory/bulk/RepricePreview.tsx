import { getItemTitle, getRepricedFields, type InventoryItem, type PriceChange } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPanel, Text } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

const PREVIEW_COUNT = 3;

interface RepricePreviewProps {
  items: InventoryItem[];
  change: PriceChange;
}

/** The old and the new price of the first few items. */
export function RepricePreview({ items, change }: RepricePreviewProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();

  function formatPrice({ priceMinor, currency }: Pick<InventoryItem, "priceMinor" | "currency">): string {
    return priceMinor > 0 ? formatMoney(priceMinor, currency) : t("inventory.noPrice");
  }

  return (
    <DetailPanel>
      {items.slice(0, PREVIEW_COUNT).map((item) => (
        <View key={item.id}>
          <Text variant="detail" numberOfLines={1}>
            {getItemTitle(item)}
          </Text>
          <View className="flex-row flex-wrap gap-x-1">
            <Text variant="detail" color="secondary" className="line-through">
              {formatPrice(item)}
            </Text>
            <Text variant="strong">→ {formatPrice(getRepricedFields(item, change))}</Text>
          </View>
        </View>
      ))}
      {items.length > PREVIEW_COUNT && (
        <Text variant="caption" color="secondary">
          {t("inventory.reprice.more", { size: items.length - PREVIEW_COUNT })}
        </Text>
      )}
    </DetailPanel>
  );
}
