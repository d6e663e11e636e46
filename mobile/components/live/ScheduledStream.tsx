import type { Stream } from "@hatchport/domain";
import { router } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen } from "@/components/core";
import { useStreamCommand } from "@/hooks/live/useStreams";
import { useSession } from "@/hooks/useAppContext";
import { useLanguage } from "@/hooks/useLanguage";
import { requestConfirmation } from "@/hooks/useOverlays";
import { formatInstant } from "@/utils/dateFormat";
import { navigateBack } from "@/utils/navigation";

import { StreamSummary } from "./StreamSummary";

function HostActions({ streamId }: { streamId: string }): ReactElement {
  const { t } = useTranslation();
  const command = useStreamCommand(streamId);

  async function cancelStream(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("live.scheduled.cancelTitle"),
      message: t("live.scheduled.cancelMessage"),
      confirmLabel: t("live.scheduled.cancel"),
      cancelLabel: t("common.back"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    command.mutate({ type: "cancel" });
    navigateBack();
  }

  return (
    <>
      <Button
        icon={Radio}
        label={t("live.goLive")}
        onPress={() => router.replace(`/go-live?streamId=${streamId}`)}
      />
      <Button
        variant="outlined"
        label={t("common.edit")}
        onPress={() => router.replace(`/go-live?streamId=${streamId}&mode=reschedule`)}
      />
      <Button requiresConnection variant="text" label={t("live.scheduled.cancel")} onPress={cancelStream} />
    </>
  );
}

/** The waiting room. The route replaces it with the stage when the host starts. */
export function ScheduledStream({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isHost = useSession().userId === stream.hostId;
  return (
    <Screen title={t("live.list.scheduled")} footer={isHost && <HostActions streamId={stream.id} />}>
      <StreamSummary
        stream={stream}
        status={formatInstant(stream.scheduledAt ?? stream.createdAt, "dateTime", language)}
        hint={isHost ? t("live.scheduled.hostHint") : t("live.scheduled.viewerHint")}
      />
    </Screen>
  );
}
