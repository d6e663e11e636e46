import type { Stream } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, Section } from "@/components/core";
import { ReplayCard } from "@/components/replays/ReplayCard";
import { navigateBack } from "@/utils/navigation";

import { StreamSummary } from "./StreamSummary";

export function EndedStream({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.live")} footer={<Button label={t("common.done")} onPress={navigateBack} />}>
      <StreamSummary
        stream={stream}
        status={t("live.ended.status")}
        tone="neutral"
        hint={t("live.ended.hint")}
      />
      {stream.replay && (
        <Section title={t("replay.title")}>
          <ReplayCard stream={stream} />
        </Section>
      )}
    </Screen>
  );
}
