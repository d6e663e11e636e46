import type { Stream } from "@hatchport/domain";
import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, IconButton, Text } from "@/components/core";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";
import { navigateBack } from "@/utils/navigation";

import { DeleteReplayButton } from "./DeleteReplayButton";

export function ReplayHeader({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const date = formatInstant(stream.startedAt ?? stream.createdAt, "date", useLanguage());
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton icon={ArrowLeft} label={t("common.back")} color="on-stage" onPress={navigateBack} />
      <Pressable
        role="button"
        accessibilityHint={t("chat.viewTrader")}
        onPress={() => router.push(`/trader/${stream.hostId}`)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 pr-1 active:opacity-70"
      >
        <Avatar trader={stream.host} size={36} />
        <View className="flex-1">
          <Text variant="strong" color="on-stage" numberOfLines={1}>
            {stream.title}
          </Text>
          <Text variant="caption" color="on-stage-muted" numberOfLines={1}>
            {stream.host.displayName} · {date}
          </Text>
        </View>
      </Pressable>
      <DeleteReplayButton stream={stream} color="on-stage" />
    </View>
  );
}
