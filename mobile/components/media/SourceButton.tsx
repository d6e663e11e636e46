import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { IconDisc, Spinner, Text } from "@/components/core";
import type { Mutation } from "@/hooks/useSessionMutation";
import type { FileSource } from "@/types/pickedFile";

interface SourceButtonProps {
  picker: Mutation<FileSource>;
  source: FileSource;
  icon: LucideIcon;
  label: string;
  className?: string;
}

/** Opens one source of `picker`, and shows a spinner until the picked files are prepared. */
export function SourceButton({ picker, source, icon, label, className }: SourceButtonProps): ReactElement {
  const isBusy = picker.isPending && picker.variables === source;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={picker.isPending}
      onPress={() => picker.mutate(source)}
      className={clsx(
        "flex-1 items-center justify-center gap-1 rounded-input p-1 active:bg-field",
        className,
      )}
    >
      <View className="h-10 justify-center">{isBusy ? <Spinner /> : <IconDisc icon={icon} />}</View>
      <Text variant="label" color="secondary" numberOfLines={2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
