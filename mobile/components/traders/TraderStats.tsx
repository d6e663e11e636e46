import type { User } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "@/components/core";
import { useLocalTime } from "@/hooks/traders/useLocalTime";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

export function TraderStats({ trader }: { trader: User }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localTime = useLocalTime(trader.timeZone);
  const stats = [
    { label: t("trader.completedDeals"), value: String(trader.completedDealCount ?? 0) },
    { label: t("trader.localTime"), value: localTime },
    { label: t("trader.joined"), value: formatInstant(trader.createdAt, "month", language) },
  ].filter(({ value }) => value !== undefined);
  return (
    <Card className="flex-row py-3">
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          testID="trader-stat"
          className={clsx("shrink grow gap-0.5 px-2", index > 0 && "border-l border-line")}
        >
          <Text variant="heading" className="text-center">
            {value}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
