import type { Stream } from "@hatchport/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, StatusPill, Text, type Tone } from "@/components/core";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";

import { HostRow } from "./HostRow";

interface StreamSummaryProps {
  stream: Stream;
  status: string;
  tone?: Tone;
  hint: string;
}

/** Stands in for the stage before and after a stream, with the way to its host's page. */
export function StreamSummary({ stream, status, tone = "accent", hint }: StreamSummaryProps): ReactElement {
  const title = useStreamTitle(stream);
  return (
    <Card>
      <View className="items-center gap-3 bg-stage px-6 py-12">
        <StatusPill tone={tone} label={status} />
        <Text role="heading" variant="title" color="on-stage" className="max-w-full text-center">
          {title.text}
        </Text>
        <Text variant="detail" color="on-stage-muted" className="text-center">
          {hint}
        </Text>
      </View>
      <HostRow stream={stream} />
    </Card>
  );
}
