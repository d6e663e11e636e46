import type { Stream, StreamCommand } from "@hatchport/domain";
import { useState } from "react";

import { getStreamListSource, getStreamSource, sendStreamCommand } from "@/services/live/streamService";
import type { Loadable } from "@/types/loadable";

import { useLiveSource } from "../useLiveSource";
import type { LocalList } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const PAGE_SIZE = 20;

/** `data` is null for a stream that does not exist. */
export function useStream(streamId: string): Loadable<Stream | null> {
  return useLiveSource(getStreamSource(streamId));
}

/** Listens to a growing page of the streams in `state`. */
export function useStreamList(state: Stream["state"], isEnabled: boolean): LocalList<Stream> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { data, error } = useLiveSource(isEnabled ? getStreamListSource(state, maxCount) : undefined);
  // The last page stays on screen while a longer one loads.
  const [streams, setStreams] = useState(data);
  if (data && data !== streams) setStreams(data);
  return {
    data: streams,
    error,
    loadMore() {
      if (data?.length === maxCount) setMaxCount(maxCount * 2);
    },
  };
}

export function useStreamCommand(streamId: string, { hasInlineError = false } = {}): Mutation<StreamCommand> {
  return useSessionMutation((session, command) => sendStreamCommand(session, streamId, command), {
    hasInlineError,
  });
}
