import { PRESENCE_INTERVAL_MS, type Presence, type StageRequest, type Stream } from "@hatchport/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { listPresentUsers, startHostHeartbeat, startPresence } from "@/services/live/presenceService";
import {
  getOwnRequestSource,
  getPendingRequestsSource,
  requestSeat,
  withdrawSeatRequest,
} from "@/services/live/stageRequestService";
import type { Loadable } from "@/types/loadable";

import { useProfile, useSession } from "../useAppContext";
import { useLiveSource } from "../useLiveSource";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

/** Tells the server that the user is in the room, for as long as the component is mounted. */
export function useHeartbeats({ id: streamId, hostId }: Stream): void {
  const session = useSession();
  const { displayName, country, language } = useProfile();
  useEffect(
    () => startPresence(session, streamId, { displayName, country, language }),
    [session, streamId, displayName, country, language],
  );
  useEffect(
    () => (hostId === session.userId ? startHostHeartbeat(session, streamId) : undefined),
    [session, streamId, hostId],
  );
}

/** Polls instead of listening, because a listener would be charged for every heartbeat. */
export function usePresentUsers(streamId: string): Loadable<Presence[]> {
  const session = useSession();
  return useQuery({
    queryKey: ["presentUsers", streamId],
    queryFn: () => listPresentUsers(session, streamId),
    refetchInterval: PRESENCE_INTERVAL_MS,
  });
}

export function usePendingRequests(streamId: string): Loadable<StageRequest[]> {
  return useLiveSource(getPendingRequestsSource(streamId));
}

export function useOwnRequest(streamId: string): Loadable<StageRequest | null> {
  return useLiveSource(getOwnRequestSource(streamId));
}

export function useRequestSeat(streamId: string): Mutation {
  const profile = useProfile();
  return useSessionMutation((session) => requestSeat(session, streamId, profile));
}

/** The request is also withdrawn when the component unmounts, so that the host is not asked for someone who left. */
export function useWithdrawSeatRequest(streamId: string): Mutation {
  const session = useSession();
  // The rules keep a declined request for a minute, so a refusal is expected here.
  useEffect(() => () => void withdrawSeatRequest(session, streamId).catch(() => {}), [session, streamId]);
  return useSessionMutation(() => withdrawSeatRequest(session, streamId));
}
