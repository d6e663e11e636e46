import type { Stream } from "@hatchport/domain";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, IconButton, Text } from "@/components/core";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";
import { navigateBack } from "@/utils/navigation";

import { LiveBadge } from "./LiveBadge";
import { StageButton } from "./StageButton";
import { StreamInfoButton } from "./StreamInfoButton";

interface RoomHeaderProps {
  stream: Stream;
  /** Given for the host, whose way out of the room is to end the stream. */
  onEnd?(): void;
}

export function RoomHeader({ stream, onEnd }: RoomHeaderProps): ReactElement {
  const { t } = useTranslation();
  const title = useStreamTitle(stream);
  return (
    <View className="flex-row items-center gap-2 py-2 pl-3 pr-2">
      <StreamInfoButton stream={stream}>
        <Avatar trader={stream.host} size={38} />
        <View className="flex-1">
          <Text variant="strong" color="on-stage" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {stream.host.displayName}
          </Text>
          <Text variant="caption" color="on-stage-muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title.text}
          </Text>
        </View>
      </StreamInfoButton>
      <LiveBadge viewerCount={stream.viewerCount} />
      {onEnd ? (
        <StageButton label={t("live.controls.end")} onPress={onEnd} />
      ) : (
        <IconButton icon={X} label={t("live.controls.close")} color="on-stage" onPress={navigateBack} />
      )}
    </View>
  );
}
