import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** A grey panel of `LabeledValue`s. */
export function DetailPanel({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 rounded-input bg-field p-3">{children}</View>;
}

export function LabeledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <Text variant="strong" className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  );
}
