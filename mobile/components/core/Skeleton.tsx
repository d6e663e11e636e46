import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { useOscillation } from "@/hooks/useOscillation";

const PULSE_DURATION_MS = 700;
const ROW_COUNT = 5;

/** Pulses the placeholder shapes inside it. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useOscillation(1, 0.45, PULSE_DURATION_MS);
  return (
    <Animated.View role="progressbar" aria-label={t("common.loading")} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-gutter py-3">
          <View className="h-14 w-14 rounded-full bg-line" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-2/5 rounded-full bg-line" />
            <View className="h-3 w-4/5 rounded-full bg-line" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
