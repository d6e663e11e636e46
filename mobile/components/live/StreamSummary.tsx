import { LANGUAGES, type Stream } from "@hatchport/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Card, ListRow, StatusPill, Text } from "@/components/core";

interface StreamSummaryProps {
  stream: Stream;
  status: string;
  hint: string;
}

/** Stands in for the stage before and after a stream, with the way to its host's page. */
export function StreamSummary({ stream, status, hint }: StreamSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="items-center gap-3 bg-stage px-6 py-12">
        <StatusPill tone="accent" label={status} />
        <Text role="heading" variant="title" color="on-stage" className="max-w-full text-center">
          {stream.title}
        </Text>
        <Text variant="detail" color="on-stage-muted" className="text-center">
          {hint}
        </Text>
      </View>
      <ListRow
        leading={<Avatar trader={stream.host} />}
        title={stream.host.displayName}
        hint={`${t("live.host")} · ${LANGUAGES[stream.sourceLang].nativeName}`}
        onPress={() => router.push(`/trader/${stream.hostId}`)}
      />
    </Card>
  );
}
