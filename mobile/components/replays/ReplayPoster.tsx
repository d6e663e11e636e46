import { formatPlaybackTime, type ReadyReplay } from "@hatchport/domain";
import { Image } from "expo-image";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/core";
import { usePlaybackUrl } from "@/hooks/replays/useReplay";

/** Fills its parent with a replay's poster and duration. */
export function ReplayPoster({ replay }: { replay: ReadyReplay }): ReactElement {
  const uri = usePlaybackUrl(replay.posterUrl).data;
  return (
    <>
      {uri && (
        <Image
          accessibilityLabel=""
          source={{ uri, cacheKey: replay.posterUrl }}
          recyclingKey={replay.posterUrl}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute bottom-1 flex-row items-center gap-1 rounded-full bg-black/75 px-1.5">
        <Icon icon={Play} color="on-stage" size={10} />
        <Text variant="label" color="on-stage" allowFontScaling={false}>
          {formatPlaybackTime(replay.durationMs)}
        </Text>
      </View>
    </>
  );
}
