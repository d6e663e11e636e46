import type { Stream } from "@hatchport/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardListSkeleton, MissingScreen } from "@/components/core";
import { useStream } from "@/hooks/live/useStreams";

interface StreamLoaderProps {
  streamId: string;
  /** Defaults to the title of the Live tab. */
  screenTitle?: string;
  /** Returns the whole screen. */
  children(stream: Stream): ReactElement;
}

/** Shows the loading, offline, error or missing state of a stream's screen. */
export function StreamLoader({ streamId, screenTitle, children }: StreamLoaderProps): ReactElement {
  const { t } = useTranslation();
  const stream = useStream(streamId);
  if (stream.data) return children(stream.data);
  const notFound = { icon: CalendarX, title: t("live.missing.title"), hint: t("live.missing.hint") };
  return (
    <MissingScreen
      screenTitle={screenTitle ?? t("tabs.live")}
      state={stream}
      skeleton={<CardListSkeleton />}
      offlineTitle={t("live.offline")}
      notFound={notFound}
    />
  );
}
