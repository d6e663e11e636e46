import type { Stream } from "@hatchport/domain";
import Hand from "lucide-react-native/icons/hand";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOwnRequest, useRequestSeat } from "@/hooks/live/useAudience";
import { useSession } from "@/hooks/useAppContext";

import { StageButton } from "./StageButton";

/** Hidden while the viewer is silenced, or has a request or an invitation open. */
export function JoinStageButton({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const request = useOwnRequest(stream.id).data;
  const requestSeat = useRequestSeat(stream.id);
  if (
    request?.state === "pending" ||
    [...stream.invitedUserIds, ...stream.silencedUserIds].includes(userId)
  ) {
    return null;
  }
  return (
    <StageButton
      icon={Hand}
      label={t("live.request.action")}
      isLoading={requestSeat.isPending}
      onPress={requestSeat.mutate}
    />
  );
}
