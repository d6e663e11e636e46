import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, IconDisc } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./tones";

export interface ListRowProps {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

const ROW_CLASS = "min-h-16 flex-row items-center gap-3 px-4 py-2.5";

export function ListRow({
  title,
  hint,
  icon,
  tone,
  leading,
  trailing,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const titleColor = tone === "danger" ? "danger" : "ink";
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={isDisabled ? "neutral" : tone} />)}
      <View className="flex-1">
        <Text variant="strong" color={isDisabled ? "muted" : titleColor}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(ROW_CLASS, "active:bg-field", isDisabled && "opacity-80")}
    >
      {content}
    </Pressable>
  );
}
