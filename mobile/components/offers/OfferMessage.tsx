import type { Message } from "@hatchport/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { OfferCard } from "./OfferCard";

export function OfferMessage({ message }: { message: Message }): ReactElement {
  return (
    <View className="w-[92%] max-w-sm">
      <OfferCard dealId={message.dealId!} offerId={message.offerId!} />
    </View>
  );
}
