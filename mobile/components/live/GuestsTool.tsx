import type { Stream } from "@hatchport/domain";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePendingRequests } from "@/hooks/live/useAudience";

import { GuestsSheet } from "./GuestsSheet";
import { ToolButton } from "./ToolButton";

export function GuestsTool({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const { data: requests = [], error } = usePendingRequests(stream.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton
        icon={Users}
        label={t("live.guests.title")}
        badgeCount={requests.length}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GuestsSheet
          stream={stream}
          requests={requests}
          requestsError={error}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
