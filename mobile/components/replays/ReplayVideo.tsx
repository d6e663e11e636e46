import { getStageTiles, type StreamHistoryEntry } from "@hatchport/domain";
import { VideoView } from "expo-video";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Spinner, Text } from "@/components/core";
import { NameTag } from "@/components/live/NameTag";
import { StageButton } from "@/components/live/StageButton";
import type { Playback } from "@/hooks/replays/usePlayback";

const ASPECT_RATIO = 9 / 16;

function NameTags({ stage }: { stage: StreamHistoryEntry }): ReactElement[] {
  return getStageTiles(stage.layout, stage.stageUserIds.length).map(({ x, y, width }, index) => (
    <View
      key={stage.stageUserIds[index]}
      className="absolute flex-row px-1 py-1.5"
      style={{ left: `${x * 100}%`, top: `${y * 100}%`, width: `${width * 100}%` }}
    >
      <NameTag name={stage.names[stage.stageUserIds[index]]} />
    </View>
  ));
}

interface ReplayVideoProps {
  playback: Playback;
  /** Who is on stage at the current position. */
  stage: StreamHistoryEntry | undefined;
}

/** The whole portrait frame, as large as fits, with its loading and error states. */
export function ReplayVideo({ playback, stage }: ReplayVideoProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const frameSize = { width, height: width / ASPECT_RATIO };

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO))
      }
    >
      <View className="overflow-hidden rounded-card bg-stage-raised" style={frameSize}>
        {/* Android cannot round the corners of the default surface view. */}
        <VideoView
          playsInline
          player={playback.player}
          nativeControls={false}
          contentFit="contain"
          surfaceType="textureView"
          style={frameSize}
        />
        {stage && stage.stageUserIds.length > 1 && <NameTags stage={stage} />}
      </View>
      {/* The play button below offers the same action to the keyboard and to screen readers. */}
      <Pressable aria-hidden tabIndex={-1} onPress={playback.togglePlaying} className="absolute inset-0" />
      {playback.status === "loading" && (
        <View className="absolute rounded-full bg-black/70 p-4">
          <Spinner color="on-stage" />
        </View>
      )}
      {playback.status === "failed" && (
        <View role="alert" className="absolute inset-0 items-center justify-center gap-2 bg-stage px-8">
          <Text variant="title" color="on-stage" className="text-center">
            {t("replay.playbackFailed.title")}
          </Text>
          <Text variant="detail" color="on-stage-muted" className="mb-3 text-center">
            {t("replay.playbackFailed.hint")}
          </Text>
          <StageButton isPrimary label={t("common.retry")} onPress={playback.reload} />
        </View>
      )}
    </View>
  );
}
