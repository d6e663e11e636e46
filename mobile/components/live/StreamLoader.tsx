import type { Stream } from "@hatchport/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, LoadableView, Screen } from "@/components/core";
import { useStream } from "@/hooks/live/useStreams";

interface StreamLoaderProps {
  streamId: string;
  /** Returns the whole screen. */
  children(stream: Stream): ReactElement;
}

/** Shows the loading, offline, error or missing state of a stream's screen. */
export function StreamLoader({ streamId, children }: StreamLoaderProps): ReactElement {
  const { t } = useTranslation();
  const stream = useStream(streamId);
  if (stream.data) return children(stream.data);
  return (
    <Screen title={t("tabs.live")} layout="list">
      <LoadableView state={stream}>
        {() => (
          <EmptyState
            icon={CalendarX}
            tone="neutral"
            title={t("live.missing.title")}
            hint={t("live.missing.hint")}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
