import { useEffect, useState } from "react";

import type { LocalStageMedia, StageParticipant, StageTransport } from "@/types/stageTransport";

export interface StageConnection {
  participants: StageParticipant[];
  error?: Error;
  retry(): void;
}

/** Receives the stage of `streamId`, and publishes `localMedia` while there is any. */
export function useStageConnection(
  transport: StageTransport,
  streamId: string,
  localMedia: LocalStageMedia | undefined,
): StageConnection {
  const [participants, setParticipants] = useState<StageParticipant[]>([]);
  const [isJoined, setIsJoined] = useState(false);
  const [error, setError] = useState<Error>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const unsubscribe = transport.onParticipants(setParticipants);
    transport.join(streamId).then(
      () => isCurrent && setIsJoined(true),
      (joinError) => isCurrent && setError(joinError),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
      setIsJoined(false);
      setError(undefined);
      void transport.leave();
    };
  }, [transport, streamId, attemptCount]);

  useEffect(() => {
    if (isJoined) transport.publish(localMedia ?? null).catch(setError);
  }, [transport, isJoined, localMedia]);

  return { participants, error, retry: () => setAttemptCount(attemptCount + 1) };
}
