import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, Text } from "@/components/core";

import { StageButton, type StageButtonProps } from "./StageButton";

export interface StageBannerProps {
  icon: LucideIcon;
  message: string;
  hint?: string;
  actions?: StageButtonProps[];
  onDismiss?(): void;
  children?: ReactNode;
}

/** A message over the stage, with the actions that answer it. */
export function StageBanner({
  icon,
  message,
  hint,
  actions = [],
  onDismiss,
  children,
}: StageBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      aria-live="polite"
      className="gap-2 rounded-input border border-white/20 bg-stage-raised p-3"
    >
      <View className="flex-row items-start gap-2.5">
        <Icon icon={icon} color="on-stage-muted" />
        <View className="flex-1 gap-1">
          <Text variant="detail" color="on-stage">
            {message}
          </Text>
          {hint && (
            <Text variant="caption" color="on-stage-muted">
              {hint}
            </Text>
          )}
        </View>
        {onDismiss && (
          <IconButton
            icon={X}
            label={t("common.dismiss")}
            color="on-stage-muted"
            onPress={onDismiss}
            className="-m-3 ml-0"
          />
        )}
      </View>
      {children}
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {actions.map((action) => (
            <View key={action.label} className="grow">
              <StageButton {...action} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
