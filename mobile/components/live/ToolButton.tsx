import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon, Text } from "@/components/core";

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** Makes the button a switch. */
  isOn?: boolean;
  badgeCount?: number;
}

/** A labelled round button in the toolbar of someone on stage. */
export function ToolButton({ icon, label, onPress, isOn, badgeCount = 0 }: ToolButtonProps): ReactElement {
  const isOff = isOn === false;
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      onPress={() => onPress()}
      className="min-w-11 shrink grow items-center gap-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          "h-10 w-10 items-center justify-center rounded-full",
          isOff ? "bg-on-stage" : "bg-white/15",
        )}
      >
        <Icon icon={icon} color={isOff ? "stage" : "on-stage"} />
        {badgeCount > 0 && (
          <View className="absolute -right-1.5 -top-1 min-w-5 items-center rounded-full bg-primary px-1 py-px">
            <Text variant="label" color="on-primary" allowFontScaling={false}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color="on-stage"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={{ fontSize: 11 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
