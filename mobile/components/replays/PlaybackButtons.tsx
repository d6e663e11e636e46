import type { LucideIcon } from "lucide-react-native";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text } from "@/components/core";
import type { Playback } from "@/hooks/replays/usePlayback";

const SKIP_SECONDS = 10;

const MAIN_ACTIONS = {
  loading: { icon: Play, name: "play" },
  failed: { icon: Play, name: "play" },
  paused: { icon: Play, name: "play" },
  playing: { icon: Pause, name: "pause" },
  ended: { icon: Repeat, name: "restart" },
} as const;

interface SkipButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function SkipButton({ icon, label, onPress }: SkipButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full active:opacity-60"
    >
      <Icon icon={icon} color="on-stage" size={32} />
      <Text
        variant="label"
        color="on-stage"
        allowFontScaling={false}
        className="absolute"
        style={{ fontSize: 10 }}
      >
        {SKIP_SECONDS}
      </Text>
    </Pressable>
  );
}

export function PlaybackButtons({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const mainAction = MAIN_ACTIONS[playback.status];
  return (
    <View className="flex-row items-center gap-4">
      <SkipButton
        icon={RotateCcw}
        label={t("replay.controls.back", { seconds: SKIP_SECONDS })}
        onPress={() => playback.seekTo(playback.positionMs - SKIP_SECONDS * 1000)}
      />
      <Pressable
        role="button"
        testID="replay-toggle"
        aria-label={t(`replay.controls.${mainAction.name}`)}
        onPress={playback.togglePlaying}
        className="h-14 w-14 items-center justify-center rounded-full bg-on-stage active:opacity-70"
      >
        <Icon icon={mainAction.icon} color="stage" size={26} />
      </Pressable>
      <SkipButton
        icon={RotateCw}
        label={t("replay.controls.forward", { seconds: SKIP_SECONDS })}
        onPress={() => playback.seekTo(playback.positionMs + SKIP_SECONDS * 1000)}
      />
    </View>
  );
}
