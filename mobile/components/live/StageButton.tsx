import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, Spinner, Text } from "@/components/core";

export interface StageButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  isPrimary?: boolean;
  isLoading?: boolean;
}

/** A compact pill button for the dark stage. */
export function StageButton({
  label,
  onPress,
  icon,
  isPrimary,
  isLoading = false,
}: StageButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={clsx(
        "min-h-11 flex-row items-center justify-center gap-1.5 rounded-full px-4 active:opacity-70",
        isPrimary ? "bg-primary" : "bg-white/15",
      )}
    >
      {isLoading ? <Spinner color="on-stage" /> : icon && <Icon icon={icon} color="on-stage" size={18} />}
      <Text variant="label" color="on-stage" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}
