import type { StreamCommand, TraderSummary } from "@hatchport/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar, Button, Text, type ButtonProps } from "@/components/core";
import { useStreamCommand } from "@/hooks/live/useStreams";

export interface PersonAction extends Pick<ButtonProps, "label" | "variant"> {
  command: StreamCommand;
}

export interface PersonRowProps {
  streamId: string;
  trader: TraderSummary;
  hint?: string;
  actions: PersonAction[];
}

/** A person in the host's guests sheet, with the commands that apply to them. */
export function PersonRow({ streamId, trader, hint, actions }: PersonRowProps): ReactElement {
  const mutation = useStreamCommand(streamId);
  return (
    <View testID="person-row" className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="min-w-36 flex-1 flex-row items-center gap-3">
        <Avatar trader={trader} size={40} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {trader.displayName}
          </Text>
          {hint && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row gap-2">
        {actions.map(({ command, label, variant = "outlined" }) => (
          <Button
            key={command.type}
            requiresConnection
            label={label}
            variant={variant}
            isLoading={mutation.isPending && mutation.variables.type === command.type}
            onPress={() => mutation.mutate(command)}
          />
        ))}
      </View>
    </View>
  );
}
