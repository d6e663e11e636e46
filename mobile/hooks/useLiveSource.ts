import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { watchSource, type LiveSource } from "@/services/sync/liveSource";
import type { Loadable } from "@/types/loadable";

import { useSession } from "./useAppContext";

/** Listens to `source` while the component is mounted. `source.key` decides when to listen anew. */
export function useLiveSource<Value>(source: LiveSource<Value> | undefined): Loadable<Value> {
  const session = useSession();
  const queryClient = useQueryClient();
  const [error, setError] = useState<Error>();
  const queryKey = ["live", source?.key];

  useEffect(() => {
    if (!source) return undefined;
    return watchSource(session, source, {
      next(value) {
        queryClient.setQueryData(queryKey, value);
        setError(undefined);
      },
      error: setError,
    });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Sources with equal keys are interchangeable.
  }, [session, queryClient, source?.key]);

  const { data } = useQuery<Value>({ queryKey, queryFn: skipToken });
  return { data, error };
}
