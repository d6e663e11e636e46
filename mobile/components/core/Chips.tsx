import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";

import { MAX_COLUMN_WIDTH } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** `button` is for a chip that opens a picker. */
  role?: "radio" | "checkbox" | "button";
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  trailingIcon,
  role = "radio",
}: ChipProps): ReactElement {
  const color = isSelected ? "on-primary" : "secondary";
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          "min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5",
          isSelected ? "border-primary bg-primary" : "border-line bg-surface",
        )}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Pressable>
  );
}

/** A row of chips that scrolls sideways, from edge to edge. In a wide window it wraps, for a mouse. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const isWideWindow = useWindowDimensions().width > MAX_COLUMN_WIDTH;
  if (isWideWindow) return <View className="flex-row flex-wrap gap-x-2 px-gutter">{children}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
