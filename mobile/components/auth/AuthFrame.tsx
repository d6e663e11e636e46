import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardAvoider, Text } from "@/components/core";
import { BrandGradient } from "@/components/shell/BrandGradient";
import { useOscillation } from "@/hooks/useOscillation";

const CIRCLES = [
  { size: 180, left: "-17%", top: 30, durationMs: 7000 },
  { size: 90, left: "75%", top: 70, durationMs: 5200 },
  { size: 44, left: "11%", top: 250, durationMs: 4100 },
  { size: 220, left: "80%", top: 220, durationMs: 8300 },
] as const;

/** The drawing's toes hang 20 points over the edge of the sheet. */
const GECKO_STYLE = { width: 260, height: 160, marginBottom: -20, zIndex: 1, alignSelf: "center" } as const;

function DriftingCircle({ size, left, top, durationMs }: (typeof CIRCLES)[number]): ReactElement {
  const translateY = useOscillation(0, -28, durationMs);
  return (
    <Animated.View style={{ position: "absolute", left, top, transform: [{ translateY }] }}>
      <View className="rounded-full bg-white/15" style={{ width: size, height: size }} />
    </Animated.View>
  );
}

interface AuthFrameProps {
  title: string;
  hint: string;
  children: ReactNode;
}

/** The coral backdrop, with the gecko looking over the sheet that holds a form. */
export function AuthFrame({ title, hint, children }: AuthFrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoider className="flex-1 overflow-hidden">
      <BrandGradient />
      {CIRCLES.map((circle) => (
        <DriftingCircle key={circle.size} {...circle} />
      ))}
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerClassName="grow">
        <View className="grow items-center justify-center px-gutter" style={{ paddingTop: insets.top + 16 }}>
          <Text variant="display" color="on-brand">
            Hatchport
          </Text>
          <Text variant="strong" color="on-brand" className="text-center">
            {t("auth.tagline")}
          </Text>
        </View>
        <Image
          source={require("../../assets/gecko.svg")}
          accessibilityLabel={t("auth.illustration")}
          style={GECKO_STYLE}
        />
        <View
          className="gap-4 rounded-t-sheet bg-surface px-gutter pt-8"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View>
            <Text role="heading" variant="title" className="text-center">
              {title}
            </Text>
            <Text variant="detail" color="muted" className="text-center">
              {hint}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoider>
  );
}
