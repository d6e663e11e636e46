import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import { ReplayCard } from "@/components/replays/ReplayCard";
import type { LiveListRow } from "@/hooks/live/useLiveList";

import { LiveStreamCard } from "./LiveStreamCard";
import { ScheduledStreamCard } from "./ScheduledStreamCard";

const CARDS = { live: LiveStreamCard, scheduled: ScheduledStreamCard, ended: ReplayCard };

export function LiveListItem({ row }: { row: LiveListRow }): ReactElement {
  const { t } = useTranslation();
  if (row.kind === "heading") {
    return (
      <Text role="heading" variant="title" className="px-gutter pb-2 pt-3">
        {t(`live.list.${row.state}`)}
      </Text>
    );
  }
  const StreamCard = CARDS[row.kind];
  return (
    <View className="px-gutter pb-3">
      <StreamCard stream={row.stream} />
    </View>
  );
}
