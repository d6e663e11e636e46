import type { Stream } from "@hatchport/domain";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/core";
import { StreamingUnavailable } from "@/components/live/StreamingUnavailable";
import { StreamSummary } from "@/components/live/StreamSummary";
import { usePorts, useSession } from "@/hooks/useAppContext";

import { DeleteReplayButton } from "./DeleteReplayButton";
import { ReplayPlayer } from "./ReplayPlayer";
import { getReplayStatus } from "./replayStatus";
import { RetryReplayButton } from "./RetryReplayButton";

/** Plays a stream's replay, or says why it cannot be played. */
export function ReplayScreen({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { stageTransport } = usePorts();

  if (stream.state !== "ended") return <Redirect href={`/stream/${stream.id}`} />;
  if (stream.replay?.state === "ready" && stream.replayUrl) {
    if (!stageTransport) return <StreamingUnavailable title={t("replay.title")} />;
    return (
      <ReplayPlayer stream={stream} storedUrl={stream.replayUrl} durationMs={stream.replay.durationMs} />
    );
  }

  const status = getReplayStatus(stream, userId, t);
  return (
    <Screen
      title={t("replay.title")}
      headerActions={<DeleteReplayButton stream={stream} color="ink" />}
      footer={status.canRetry && <RetryReplayButton streamId={stream.id} />}
    >
      <StreamSummary stream={stream} status={status.label} tone={status.tone} hint={status.hint} />
    </Screen>
  );
}
