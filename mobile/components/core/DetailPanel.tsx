import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** A grey panel of `DetailRow`s. */
export function DetailPanel({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 rounded-input bg-field p-3">{children}</View>;
}

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row justify-between gap-4">
      <Text variant="detail" color="muted" className="max-w-[55%]">
        {label}
      </Text>
      <Text variant="strong" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
