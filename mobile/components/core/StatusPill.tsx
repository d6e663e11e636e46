import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

interface StatusPillProps {
  label: string;
  tone: Tone;
  className?: string;
}

export function StatusPill({ label, tone, className }: StatusPillProps): ReactElement {
  return (
    <View className={clsx("rounded-full px-2.5 py-0.5", TONES[tone].fillClass, className)}>
      <Text variant="label" color={TONES[tone].color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
