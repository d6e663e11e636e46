import type { Stream } from "@hatchport/domain";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/core";
import { StreamInfoButton } from "@/components/live/StreamInfoButton";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";
import { navigateBack } from "@/utils/navigation";

import { DeleteReplayButton } from "./DeleteReplayButton";

export function ReplayHeader({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const title = useStreamTitle(stream);
  const date = formatInstant(stream.startedAt ?? stream.createdAt, "date", useLanguage());
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton icon={ArrowLeft} label={t("common.back")} color="on-stage" onPress={navigateBack} />
      <StreamInfoButton stream={stream}>
        <View className="flex-1 py-2 pr-1">
          <Text variant="strong" color="on-stage" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {title.text}
          </Text>
          <Text variant="caption" color="on-stage-muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {stream.host.displayName} · {date}
          </Text>
        </View>
      </StreamInfoButton>
      <DeleteReplayButton stream={stream} color="on-stage" />
    </View>
  );
}
