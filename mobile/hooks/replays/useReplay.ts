import type { ReplayCommand, StreamHistoryEntry } from "@hatchport/domain";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getHistorySource, sendReplayCommand } from "@/services/replays/replayService";
import type { Loadable } from "@/types/loadable";

import { usePorts } from "../useAppContext";
import { useLiveSource } from "../useLiveSource";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useStreamHistory(streamId: string): Loadable<StreamHistoryEntry[]> {
  return useLiveSource(getHistorySource(streamId));
}

/** A playback URL can expire, and a new one restarts the player, so it lives exactly as long as its view. */
export function usePlaybackUrl(storedUrl: string | undefined): UseQueryResult<string> {
  const { stageTransport } = usePorts();
  return useQuery({
    queryKey: ["playbackUrl", storedUrl],
    queryFn: stageTransport && storedUrl ? () => stageTransport.getPlaybackUrl(storedUrl) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: 1,
  });
}

export function useReplayCommand({ hasInlineError = false } = {}): Mutation<ReplayCommand> {
  return useSessionMutation(sendReplayCommand, { hasInlineError });
}
