import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "./Skeleton";

const CARD_COUNT = 3;

export function CardListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter pt-4">
        <View className="h-6 w-2/5 rounded-full bg-line" />
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <View key={index} className="h-32 rounded-card bg-line" />
        ))}
      </View>
    </Skeleton>
  );
}
