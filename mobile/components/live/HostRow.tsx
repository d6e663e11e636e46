import { LANGUAGES, type Stream } from "@hatchport/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow } from "@/components/core";

/** Leads to the trader page of the stream's host. */
export function HostRow({ stream, onNavigate }: { stream: Stream; onNavigate?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar trader={stream.host} />}
      title={stream.host.displayName}
      hint={`${t("live.host")} · ${LANGUAGES[stream.sourceLang].nativeName}`}
      onPress={() => {
        onNavigate?.();
        router.push(`/trader/${stream.hostId}`);
      }}
    />
  );
}
