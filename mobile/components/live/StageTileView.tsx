import type { StageTile, TraderSummary } from "@hatchport/domain";
import { clsx } from "clsx";
import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";

import { Avatar, Icon, Text } from "@/components/core";
import type { StageParticipant, StageTransport } from "@/types/stageTransport";

interface StageTileViewProps {
  transport: StageTransport;
  tile: StageTile;
  trader: TraderSummary;
  /** Undefined while no media arrives from this person. */
  participant: StageParticipant | undefined;
  isLocal: boolean;
  /** Fills the screen without a frame or a name. */
  isFullScreen: boolean;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function StageTileView({
  transport,
  tile,
  trader,
  participant,
  isLocal,
  isFullScreen,
}: StageTileViewProps): ReactElement {
  const { t } = useTranslation();
  const [left, top, width, height] = [tile.x, tile.y, tile.width, tile.height].map(toPercentage);
  const isMuted = participant?.isMicrophoneEnabled === false;
  return (
    <View
      testID="stage-tile"
      className={clsx("absolute", !isFullScreen && "p-0.5")}
      style={{ left, top, width, height }}
    >
      <View className={clsx("flex-1 overflow-hidden", !isFullScreen && "rounded-input bg-stage-raised")}>
        {/* The video stays mounted under the name card, because it also plays the sound. */}
        {participant && <transport.VideoView media={participant.media} isLocal={isLocal} />}
        {!participant?.isCameraEnabled && (
          <View className="absolute inset-0 items-center justify-center gap-1 bg-stage-raised pb-5">
            <Avatar trader={trader} size={isFullScreen ? 96 : 48} />
            {!participant && (
              <Text variant="caption" color="on-stage-muted" numberOfLines={1}>
                {t("live.stage.connecting")}
              </Text>
            )}
          </View>
        )}
        {(!isFullScreen || isMuted) && (
          <View
            className={clsx(
              "absolute inset-x-1.5 flex-row",
              isFullScreen ? "top-1/3 justify-center" : "bottom-1.5",
            )}
          >
            <View className="shrink flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5">
              {isMuted && (
                <View accessible role="img" aria-label={t("live.stage.muted")}>
                  <Icon icon={MicOff} color="on-stage" size={13} />
                </View>
              )}
              <Text
                variant="label"
                color="on-stage"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="shrink"
              >
                {trader.displayName}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}
