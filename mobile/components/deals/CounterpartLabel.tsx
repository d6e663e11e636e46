import type { DealRole, TraderSummary } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Text } from "@/components/core";
import { getTraderName } from "@/utils/traderName";

interface CounterpartLabelProps {
  counterpart: TraderSummary | null;
  ownRole: DealRole | undefined;
}

/** The other party of a deal, with their role. */
export function CounterpartLabel({ counterpart, ownRole }: CounterpartLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Avatar trader={counterpart} size={40} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {getTraderName(counterpart, t)}
        </Text>
        {ownRole && (
          <Text variant="caption" color="muted">
            {t(ownRole === "seller" ? "dealRoles.buyer" : "dealRoles.seller")}
          </Text>
        )}
      </View>
    </View>
  );
}
