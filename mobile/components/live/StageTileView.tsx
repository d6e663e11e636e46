import type { StageTile, TraderSummary } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";

import { Avatar, Text } from "@/components/core";
import type { StageParticipant, StageTransport } from "@/types/stageTransport";

import { NameTag } from "./NameTag";

interface StageTileViewProps {
  transport: StageTransport;
  tile: StageTile;
  trader: TraderSummary;
  /** Undefined while no media arrives from this person. */
  participant: StageParticipant | undefined;
  isLocal: boolean;
  /** False once the connection has failed, when no media will arrive. */
  isMediaExpected: boolean;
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
  isMediaExpected,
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
          <View className="absolute inset-0 items-center justify-center gap-1 bg-stage-raised pt-6">
            <Avatar trader={trader} size={isFullScreen ? 96 : 48} />
            {!participant && isMediaExpected && (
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
              isFullScreen ? "top-1/3 justify-center" : "top-1.5",
            )}
          >
            <NameTag name={trader.displayName} isMuted={isMuted} />
          </View>
        )}
      </View>
    </View>
  );
}
