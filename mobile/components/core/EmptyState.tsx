import type { LucideIcon } from "lucide-react-native";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { IconDisc } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./tones";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-8 py-14">
      <IconDisc icon={icon} tone={tone} size={80} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        {hint}
      </Text>
      {action && <Button {...action} className="mt-4 min-w-48" />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

/** The empty state of a search or filter. */
export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t("common.noMatches.title")}
      hint={t("common.noMatches.hint")}
    />
  );
}
