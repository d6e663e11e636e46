import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton, OfflineBanner, Text } from "@/components/core";

import { BrandGradient } from "./BrandGradient";

interface TabPillProps {
  label: string;
  isSelected: boolean;
  hasBadge: boolean;
  onPress(): void;
}

function TabPill({ label, isSelected, hasBadge, onPress }: TabPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityHint={hasBadge ? t("shell.needsAttention") : undefined}
      onPress={onPress}
      className={clsx(
        "min-h-11 shrink grow flex-row items-center justify-center gap-1 rounded-full px-2 active:opacity-70",
        isSelected && "bg-primary",
      )}
    >
      <Text
        variant="strong"
        color={isSelected ? "on-primary" : "secondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="shrink"
      >
        {label}
      </Text>
      {hasBadge && (
        <View className={clsx("h-2 w-2 rounded-full", isSelected ? "bg-on-primary" : "bg-accent")} />
      )}
    </Pressable>
  );
}

/** The gradient header with the four tabs in a pill track. */
export function TopTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="bg-surface">
      <View className="overflow-hidden rounded-b-sheet pb-3" style={{ paddingTop: insets.top }}>
        <BrandGradient />
        <View className="min-h-14 flex-row items-center justify-between pl-gutter pr-2">
          <Text role="heading" variant="display" color="on-brand" maxFontSizeMultiplier={1.2}>
            Hatchport
          </Text>
          <IconButton
            icon={Settings}
            label={t("settings.title")}
            color="on-brand"
            onPress={() => router.push("/settings")}
          />
        </View>
        <View role="tablist" className="mx-3 flex-row rounded-full bg-surface p-1 shadow-sm">
          {state.routes.map((route, index) => (
            <TabPill
              key={route.key}
              label={descriptors[route.key].options.title ?? route.name}
              isSelected={index === state.index}
              hasBadge={Boolean(descriptors[route.key].options.tabBarBadge)}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </View>
      <OfflineBanner className="mx-gutter mt-3 rounded-full" />
    </View>
  );
}
