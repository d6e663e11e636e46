import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "./Icon";
import { Text, type TextColor } from "./Text";

interface InlineActionProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: TextColor;
}

/** A small text action. Its negative margin gives it a 44-point target that takes the height of one line. */
export function InlineAction({ label, onPress, icon, color = "accent" }: InlineActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 flex-row items-center gap-1 self-start active:opacity-60"
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
