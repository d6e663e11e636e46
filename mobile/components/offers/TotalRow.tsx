import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

export function TotalRow({ totalMinor, currency }: { totalMinor: number; currency: string }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="strong" color="secondary">
        {t("dealFields.total")}
      </Text>
      <Text testID="total" variant="title">
        {formatMoney(totalMinor, currency)}
      </Text>
    </View>
  );
}
