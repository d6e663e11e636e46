import { LANGUAGES, type Stream } from "@hatchport/domain";
import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Icon, Text } from "@/components/core";
import { MediaImage } from "@/components/media/MediaImage";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";
import { useSession } from "@/hooks/useAppContext";

import { LiveBadge } from "./LiveBadge";

export function LiveStreamCard({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const title = useStreamTitle(stream);
  const isOwn = useSession().userId === stream.hostId;
  const { pinnedItem } = stream;
  const names = stream.stageUserIds.map((userId) => stream.stageNames[userId]).join(", ");
  return (
    <Pressable
      role="button"
      testID="live-stream"
      onPress={() => router.push(`/stream/${stream.id}`)}
      className="gap-3 rounded-card border border-line bg-stage p-4 active:opacity-80"
    >
      <View className="flex-row gap-3">
        <View className="flex-1 items-start gap-2">
          <LiveBadge viewerCount={stream.viewerCount} />
          <Text variant="heading" color="on-stage" numberOfLines={3} className="max-w-full">
            {title.text}
          </Text>
        </View>
        {pinnedItem?.imageUrl && (
          <MediaImage
            url={pinnedItem.imageUrl}
            label={pinnedItem.title}
            className="h-24 w-24 rounded-input"
          />
        )}
      </View>
      {pinnedItem && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Pin} color="on-stage-muted" size={14} />
          <Text variant="caption" color="on-stage-muted" numberOfLines={1} className="flex-1">
            {pinnedItem.title}
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Avatar trader={stream.host} size={40} />
        <View className="flex-1">
          <Text variant="strong" color="on-stage" numberOfLines={1}>
            {names}
          </Text>
          <Text variant="caption" color="on-stage-muted">
            {LANGUAGES[stream.sourceLang].nativeName}
          </Text>
        </View>
        <View className="rounded-full bg-primary px-4 py-2">
          <Text variant="label" color="on-primary">
            {isOwn ? t("live.list.return") : t("live.list.watch")}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
