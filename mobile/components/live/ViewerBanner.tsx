import type { Stream } from "@hatchport/domain";
import Hand from "lucide-react-native/icons/hand";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOwnRequest, useWithdrawSeatRequest } from "@/hooks/live/useAudience";
import { useStreamCommand } from "@/hooks/live/useStreams";
import { useSession } from "@/hooks/useAppContext";

import { CollapsibleBanner } from "./CollapsibleBanner";
import { FailedReadBanner } from "./FailedReadBanner";
import { StageBanner } from "./StageBanner";

/** The viewer's invitation, or the state of their request to join the stage. */
export function ViewerBanner({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const command = useStreamCommand(stream.id);
  const { data: request, error } = useOwnRequest(stream.id);
  const withdrawRequest = useWithdrawSeatRequest(stream.id);
  const [dismissedRequestTime, setDismissedRequestTime] = useState<number>();

  if (stream.invitedUserIds.includes(userId)) {
    return (
      <StageBanner
        icon={UserPlus}
        message={t("live.invitation.message", { name: stream.host.displayName })}
        actions={[
          { label: t("live.guests.decline"), onPress: () => command.mutate({ type: "leaveStage" }) },
          {
            label: t("live.invitation.accept"),
            isPrimary: true,
            isLoading: command.isPending,
            onPress: () => command.mutate({ type: "acceptInvitation" }),
          },
        ]}
        hint={t("live.invitation.recordingNote")}
      />
    );
  }
  if (error) return <FailedReadBanner icon={Hand} subject={t("live.request.action")} />;
  if (request?.state === "pending") {
    return (
      <CollapsibleBanner
        icon={Hand}
        message={t("live.request.pending")}
        actions={[{ label: t("live.request.withdraw"), onPress: withdrawRequest.mutate }]}
        hint={t("live.invitation.recordingNote")}
      />
    );
  }
  if (!request || request.at === dismissedRequestTime) return null;
  return (
    <StageBanner
      icon={Hand}
      message={t("live.request.declined")}
      onDismiss={() => setDismissedRequestTime(request.at)}
    />
  );
}
