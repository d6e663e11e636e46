import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/core";

export function TraderSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="items-center gap-4 px-gutter pt-9">
        <View className="h-[88px] w-[88px] rounded-full bg-line" />
        <View className="h-6 w-2/5 rounded-full bg-line" />
        <View className="h-6 w-3/5 rounded-full bg-line" />
        <View className="h-16 w-full rounded-card bg-line" />
      </View>
    </Skeleton>
  );
}
