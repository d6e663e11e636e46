import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GoLiveForm } from "@/components/live/GoLiveForm";
import { StreamingUnavailable } from "@/components/live/StreamingUnavailable";
import { StreamLoader } from "@/components/live/StreamLoader";
import { usePorts } from "@/hooks/useAppContext";

export default function GoLiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { streamId, mode } = useLocalSearchParams<{ streamId?: string; mode?: "reschedule" }>();
  const { stageTransport } = usePorts();
  if (!stageTransport) return <StreamingUnavailable title={t("live.goLive")} />;
  if (!streamId) return <GoLiveForm transport={stageTransport} />;
  return (
    <StreamLoader streamId={streamId} screenTitle={t("live.goLive")}>
      {(stream) => (
        <GoLiveForm
          transport={stageTransport}
          scheduledStream={stream}
          isRescheduling={mode === "reschedule"}
        />
      )}
    </StreamLoader>
  );
}
