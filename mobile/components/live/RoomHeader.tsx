import type { Stream } from "@hatchport/domain";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, IconButton, Text } from "@/components/core";
import { navigateBack } from "@/utils/navigation";

import { LiveBadge } from "./LiveBadge";
import { StageButton } from "./StageButton";

interface RoomHeaderProps {
  stream: Stream;
  /** Given for the host, whose way out of the room is to end the stream. */
  onEnd?(): void;
}

export function RoomHeader({ stream, onEnd }: RoomHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-2 pl-3 pr-2">
      <Pressable
        role="button"
        accessibilityHint={t("chat.viewTrader")}
        onPress={() => router.push(`/trader/${stream.hostId}`)}
        className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <Avatar trader={stream.host} size={38} />
        <View className="flex-1">
          <Text variant="strong" color="on-stage" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {stream.host.displayName}
          </Text>
          <Text variant="caption" color="on-stage-muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {stream.title}
          </Text>
        </View>
      </Pressable>
      <LiveBadge viewerCount={stream.viewerCount} />
      {onEnd ? (
        <StageButton label={t("live.controls.end")} onPress={onEnd} />
      ) : (
        <IconButton icon={X} label={t("live.controls.close")} color="on-stage" onPress={navigateBack} />
      )}
    </View>
  );
}
