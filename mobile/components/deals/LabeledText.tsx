import type { ReactElement } from "react";
import { View } from "react-native";

import { LinkedText, Text } from "@/components/core";

/** A label above user-written prose. It renders nothing for an empty `text`. */
export function LabeledText({ label, text }: { label: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <LinkedText variant="detail">{text}</LinkedText>
    </View>
  );
}
