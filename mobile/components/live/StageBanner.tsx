import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, Text } from "@/components/core";

import { StageButton, type StageButtonProps } from "./StageButton";

interface StageBannerProps {
  icon: LucideIcon;
  message: string;
  actions?: StageButtonProps[];
  onDismiss?(): void;
  children?: ReactNode;
}

/** A message over the stage, with the actions that answer it. */
export function StageBanner({
  icon,
  message,
  actions = [],
  onDismiss,
  children,
}: StageBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      aria-live="polite"
      className="gap-2 rounded-card border border-white/10 bg-stage-raised p-3"
    >
      <View className="flex-row items-start gap-2.5">
        <Icon icon={icon} color="on-stage-muted" />
        <Text variant="detail" color="on-stage" className="flex-1">
          {message}
        </Text>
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
        <View className="flex-row flex-wrap justify-end gap-2">
          {actions.map((action) => (
            <StageButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
