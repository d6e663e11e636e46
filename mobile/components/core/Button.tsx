import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useIsOnline } from "@/hooks/useIsOnline";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text, type TextColor } from "./Text";

const VARIANTS = {
  filled: { className: "border-primary bg-primary", color: "on-primary" },
  outlined: { className: "border-line-strong bg-surface", color: "ink" },
  danger: { className: "border-danger-fill bg-danger-fill", color: "danger" },
  text: { className: "border-transparent", color: "accent" },
  disabled: { className: "border-field bg-field", color: "muted" },
} satisfies Record<string, { className: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Without a connection the button is disabled and says "Offline". */
  requiresConnection?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled = false,
  isLoading = false,
  requiresConnection = false,
  className,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() && requiresConnection;
  const appearance = VARIANTS[isDisabled || isOffline ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isOffline || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-full border px-4 py-1 active:opacity-70",
        appearance.className,
        className,
      )}
    >
      {isLoading && <Spinner color={appearance.color} />}
      {icon && !isLoading && <Icon icon={icon} color={appearance.color} size={18} />}
      <View className="shrink items-center">
        <Text variant="strong" color={appearance.color} className="text-center">
          {label}
        </Text>
        {isOffline && (
          <Text variant="caption" color="muted">
            {t("common.offline")}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
