import { formatPlaybackTime, type ReplayChapter } from "@hatchport/domain";
import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Text } from "@/components/core";
import type { Playback } from "@/hooks/replays/usePlayback";
import { usePalette } from "@/hooks/usePalette";

/** Wide enough for one digit of a time label, so that the track does not move as the digits change. */
const CHARACTER_WIDTH = 8;

interface SeekBarProps {
  playback: Playback;
  chapters: ReplayChapter[];
}

export function SeekBar({
  playback: { positionMs, durationMs, seekTo },
  chapters,
}: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  // The slider follows its `value` even during a drag, so that value is held until the drag ends.
  const [drag, setDrag] = useState<{ startMs: number; currentMs: number }>();
  const positionText = formatPlaybackTime(drag?.currentMs ?? positionMs);
  const durationText = formatPlaybackTime(durationMs);
  const label = t("replay.controls.position");
  const valueText = `${positionText} / ${durationText}`;
  // The slider passes its props straight to the native component, which does not read `aria-*`.
  const nativeAccessibilityProps = Platform.select({
    native: { accessibilityLabel: label, accessibilityValue: { text: valueText } },
  });

  return (
    <View className="flex-row items-center gap-2">
      <Text
        testID="replay-position"
        variant="label"
        color="on-stage"
        style={{ minWidth: durationText.length * CHARACTER_WIDTH }}
      >
        {positionText}
      </Text>
      <View className="flex-1">
        <View className="absolute inset-x-2.5 top-2.5">
          {chapters
            .filter(({ startMs }) => startMs > 0)
            .map(({ startMs }) => (
              <View
                key={startMs}
                className="absolute -ml-0.5 h-1 w-1 rounded-full bg-on-stage-muted"
                style={{ left: `${(100 * startMs) / durationMs}%` }}
              />
            ))}
        </View>
        <Slider
          tapToSeek
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={durationMs}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={valueText}
          {...nativeAccessibilityProps}
          value={drag?.startMs ?? positionMs}
          maximumValue={durationMs}
          onSlidingStart={() => setDrag({ startMs: positionMs, currentMs: positionMs })}
          onValueChange={(currentMs) => setDrag((current) => current && { ...current, currentMs })}
          onSlidingComplete={(targetMs) => {
            seekTo(targetMs);
            setDrag(undefined);
          }}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette["on-stage-muted"]}
          thumbTintColor={palette["on-stage"]}
          style={{ height: 44 }}
        />
      </View>
      <Text variant="caption" color="on-stage-muted">
        {durationText}
      </Text>
    </View>
  );
}
