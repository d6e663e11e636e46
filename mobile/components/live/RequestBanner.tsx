import { MAX_STAGE_SIZE, type Stream } from "@hatchport/domain";
import Hand from "lucide-react-native/icons/hand";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePendingRequests } from "@/hooks/live/useAudience";
import { useStreamCommand } from "@/hooks/live/useStreams";

import { FailedReadBanner } from "./FailedReadBanner";
import { StageBanner } from "./StageBanner";

/** Shows the host the oldest request while a seat is free. The guests sheet lists them all. */
export function RequestBanner({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { data: requests, error } = usePendingRequests(stream.id);
  const command = useStreamCommand(stream.id);
  if (stream.stageUserIds.length >= MAX_STAGE_SIZE) return null;
  if (error) return <FailedReadBanner icon={Hand} subject={t("live.guests.requests")} />;
  const request = requests?.at(0);
  if (!request) return null;
  const userId = request.id;
  return (
    <StageBanner
      icon={Hand}
      message={t("live.request.received", { name: request.displayName })}
      actions={[
        {
          label: t("live.guests.decline"),
          onPress: () => command.mutate({ type: "declineRequest", userId }),
        },
        {
          label: t("live.guests.approve"),
          isPrimary: true,
          isLoading: command.isPending,
          onPress: () => command.mutate({ type: "approveRequest", userId }),
        },
      ]}
    />
  );
}
