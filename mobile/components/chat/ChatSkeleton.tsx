import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/core";

export function ChatSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <Skeleton>
        <View className="gap-2 px-4 py-3">
          <View className="h-14 w-1/2 rounded-dialog rounded-bl-md bg-line" />
          <View className="h-20 w-2/3 self-end rounded-dialog rounded-br-md bg-peach" />
          <View className="h-20 w-3/4 rounded-dialog rounded-bl-md bg-line" />
          <View className="h-14 w-2/5 self-end rounded-dialog rounded-br-md bg-peach" />
        </View>
      </Skeleton>
    </View>
  );
}
