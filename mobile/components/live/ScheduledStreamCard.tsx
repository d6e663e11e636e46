import { LANGUAGES, type Stream } from "@hatchport/domain";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Avatar, Card, Icon, Text } from "@/components/core";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

export function ScheduledStreamCard({ stream }: { stream: Stream }): ReactElement {
  const title = useStreamTitle(stream);
  const language = useLanguage();
  return (
    <Card>
      <Pressable
        role="button"
        testID="scheduled-stream"
        onPress={() => router.push(`/stream/${stream.id}`)}
        className="flex-row items-center gap-3 p-4 active:bg-field"
      >
        <Avatar trader={stream.host} size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={CalendarClock} color="accent" size={14} />
            <Text variant="label" color="accent" className="flex-1">
              {formatInstant(stream.scheduledAt ?? stream.createdAt, "dateTime", language)}
            </Text>
          </View>
          <Text variant="heading" numberOfLines={3}>
            {title.text}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {stream.host.displayName} · {LANGUAGES[stream.sourceLang].nativeName}
          </Text>
        </View>
      </Pressable>
    </Card>
  );
}
