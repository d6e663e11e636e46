import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "./Icon";

/** The bottom padding that keeps the last row of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** The round main action of a tab. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-gutter right-gutter h-14 w-14 items-center justify-center rounded-full bg-primary shadow-lg active:opacity-80"
    >
      <Icon icon={icon} color="on-primary" size={26} />
    </Pressable>
  );
}
