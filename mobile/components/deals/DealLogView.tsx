import type { DealEvent } from "@hatchport/domain";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice, Spinner } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Shows a loading, offline or error state that fits inside a card, until the deal has stored events. */
export function DealLogView({ children }: { children(events: DealEvent[]): ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: events, error } = useDealContext().events;
  if (events) return <>{children(events)}</>;
  if (!isOnline)
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title={t("common.notStored.title")}
        message={t("common.notStored.hint")}
      />
    );
  if (error)
    return (
      <Notice tone="warning" title={t("common.loadFailed.title")} message={t("common.loadFailed.hint")} />
    );
  return <Spinner />;
}
