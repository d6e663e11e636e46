import { getLinesTotal, type DealLine } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface OfferLineRowProps {
  line: DealLine;
  /** The line's description in the reader's language. */
  description: string;
  currency: string;
  isUnavailable: boolean;
}

export function OfferLineRow({
  line,
  description,
  currency,
  isUnavailable,
}: OfferLineRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Text variant={line.isCost ? "detail" : "strong"} color={line.isCost ? "secondary" : "ink"}>
          {description}
        </Text>
        {line.quantity > 1 && (
          <Text variant="caption" color="muted">
            {line.quantity} × {formatMoney(line.unitPriceMinor, currency)}
          </Text>
        )}
        {isUnavailable && (
          <Text variant="label" color="danger">
            {t("offers.line.unavailable")}
          </Text>
        )}
      </View>
      <Text variant="detail" color="secondary">
        {formatMoney(getLinesTotal([line]), currency)}
      </Text>
    </View>
  );
}
