import { QueryClient, type Query } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import type { Session } from "@/services/session";

const UNUSED_QUERY_LIFETIME_MS = 30_000;

function createQueryClient(): QueryClient {
  // Services handle being offline themselves, so React Query must never pause on the network state.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: UNUSED_QUERY_LIFETIME_MS },
      mutations: { networkMode: "always" },
    },
  });
}

async function refreshLocalQueries(queryClient: QueryClient, collectionName: string): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    Array.isArray(meta?.collectionNames) && meta.collectionNames.includes(collectionName);
  // Invalidation alone would reuse a first fetch that is in flight and has already read the old rows.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Returns a new cache for each session, so that no data passes from one account to the next. */
export function useSessionQueryClient(session: Session | undefined): QueryClient {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A change of session must replace the client.
  const queryClient = useMemo(() => createQueryClient(), [session]);
  useEffect(
    () => session?.store.subscribe((collectionName) => void refreshLocalQueries(queryClient, collectionName)),
    [session, queryClient],
  );
  return queryClient;
}
