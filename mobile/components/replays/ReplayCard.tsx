import { LANGUAGES, type Stream } from "@hatchport/domain";
import { router } from "expo-router";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Card, Icon, Spinner, StatusPill, Text } from "@/components/core";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";
import { useSession } from "@/hooks/useAppContext";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

import { ReplayPoster } from "./ReplayPoster";
import { getReplayStatus } from "./replayStatus";
import { RetryReplayButton } from "./RetryReplayButton";

/** An ended stream in a list: its poster and duration, or the state of its replay. */
export function ReplayCard({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const title = useStreamTitle(stream);
  const { userId } = useSession();
  const language = useLanguage();
  const { replay } = stream;
  const status = replay?.state === "ready" ? undefined : getReplayStatus(stream, userId, t);

  return (
    <Card testID="replay-card">
      <Pressable
        role="button"
        onPress={() => router.push(`/replay/${stream.id}`)}
        className="flex-row items-center gap-3.5 p-2.5 active:bg-field"
      >
        <View className="h-32 w-[72px] items-center justify-center overflow-hidden rounded-input bg-stage">
          {replay?.state === "ready" && <ReplayPoster replay={replay} />}
          {status &&
            (status.isBusy ? (
              <Spinner color="on-stage-muted" />
            ) : (
              <Icon icon={VideoOff} color="on-stage-muted" />
            ))}
        </View>
        <View className="flex-1 gap-2">
          {status && <StatusPill label={status.label} tone={status.tone} className="self-start" />}
          <Text variant="heading" numberOfLines={3}>
            {title.text}
          </Text>
          <View className="flex-row items-center gap-2">
            <Avatar trader={stream.host} size={34} />
            <View className="flex-1">
              <Text variant="label" color="secondary" numberOfLines={1}>
                {stream.host.displayName}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {formatInstant(stream.startedAt ?? stream.createdAt, "date", language)} ·{" "}
                {LANGUAGES[stream.sourceLang].nativeName}
              </Text>
            </View>
          </View>
        </View>
      </Pressable>
      {status?.canRetry && (
        <RetryReplayButton
          key={stream.id}
          streamId={stream.id}
          variant="outlined"
          className="mx-2.5 mb-2.5"
        />
      )}
    </Card>
  );
}
