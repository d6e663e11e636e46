import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, Spinner, Text } from "@/components/core";

interface BulkActionButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function BulkActionButton({
  icon,
  label,
  isDisabled,
  isLoading,
  onPress,
}: BulkActionButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "min-h-14 flex-1 items-center gap-1 rounded-input py-2 active:bg-field",
        isDisabled && "opacity-40",
      )}
    >
      {isLoading ? <Spinner /> : <Icon icon={icon} color="accent" size={22} />}
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
