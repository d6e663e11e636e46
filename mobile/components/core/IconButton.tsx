import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { ColorName } from "@/constants/tokens";

import { Icon } from "./Icon";

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "ink",
  isDisabled,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isDisabled && "opacity-40",
        className,
      )}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
