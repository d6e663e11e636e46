import { MAX_STAGE_SIZE, type StageRequest, type Stream } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineLoadState, Section, Sheet } from "@/components/core";
import { useTrader } from "@/hooks/account/useProfiles";

import { InviteSection } from "./InviteSection";
import { PersonRow, type PersonRowProps } from "./PersonRow";

function UserRow({
  userId,
  ...rowProps
}: Omit<PersonRowProps, "trader"> & { userId: string }): ReactElement | null {
  const trader = useTrader(userId).data;
  return trader ? <PersonRow trader={trader} {...rowProps} /> : null;
}

interface GuestsSheetProps {
  stream: Stream;
  requests: StageRequest[];
  requestsError: Error | null | undefined;
  onClose(): void;
}

export function GuestsSheet({ stream, requests, requestsError, onClose }: GuestsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { stageUserIds, invitedUserIds, silencedUserIds } = stream;
  const guestIds = [...stageUserIds, ...invitedUserIds].filter((userId) => userId !== stream.hostId);
  const listedIds = [stream.hostId, ...guestIds, ...silencedUserIds, ...requests.map(({ id }) => id)];
  return (
    <Sheet isOpen title={t("live.guests.title")} onClose={onClose}>
      {(requests.length > 0 || requestsError) && (
        <Section title={t("live.guests.requests")}>
          {requestsError && <InlineLoadState error={requestsError} />}
          {requests.map(({ id: userId, ...trader }) => (
            <PersonRow
              key={userId}
              streamId={stream.id}
              trader={trader}
              actions={[
                { label: t("live.guests.decline"), command: { type: "declineRequest", userId } },
                {
                  label: t("live.guests.approve"),
                  variant: "filled",
                  command: { type: "approveRequest", userId },
                },
              ]}
            />
          ))}
        </Section>
      )}
      {guestIds.length > 0 && (
        <Section title={t("live.guests.seats", { taken: stageUserIds.length, max: MAX_STAGE_SIZE })}>
          {guestIds.map((userId) => (
            <UserRow
              key={userId}
              streamId={stream.id}
              userId={userId}
              hint={stageUserIds.includes(userId) ? t("live.guests.onStage") : t("live.guests.invited")}
              actions={[{ label: t("common.remove"), command: { type: "removeGuest", userId } }]}
            />
          ))}
        </Section>
      )}
      <InviteSection stream={stream} excludedIds={listedIds} />
      {silencedUserIds.length > 0 && (
        <Section title={t("live.guests.silenced")}>
          {silencedUserIds.map((userId) => (
            <UserRow
              key={userId}
              streamId={stream.id}
              userId={userId}
              actions={[
                {
                  label: t("live.chat.unsilence"),
                  command: { type: "setSilenced", userId, isSilenced: false },
                },
              ]}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
