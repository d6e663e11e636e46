import type { DealRole } from "@hatchport/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CounterpartLabel } from "@/components/deals/CounterpartLabel";
import { useTrader } from "@/hooks/account/useProfiles";

export function OfferRecipient({ userId, role }: { userId: string; role?: DealRole }): ReactElement {
  const { data: trader } = useTrader(userId);
  return (
    <View className="min-h-12 flex-1 flex-row items-center">
      {trader !== undefined && <CounterpartLabel counterpart={trader} ownRole={role} />}
    </View>
  );
}
