import { keepPreviousData, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";

import type { Session } from "@/services/session";
import type { LocalCollection } from "@/services/storage/localStore";
import type { MirrorStatus } from "@/services/sync/mirror";
import type { Loadable } from "@/types/loadable";
import { reuseEqualRows } from "@/utils/reuseEqualRows";

import { useSession } from "./useAppContext";

const PAGE_SIZE = 30;

interface LocalQueryKey {
  /** The collections that the query reads. It runs again after a write to any of them. */
  collections: { name: string }[];
  /** Identifies the query, including its parameters. */
  key: unknown[];
}

/** Reads from SQLite, and stays current as the store changes. */
export function useLocalQuery<Data>(
  { collections, key }: LocalQueryKey,
  load: (session: Session) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "enabled" | "placeholderData" | "structuralSharing">,
): Loadable<Data> {
  const session = useSession();
  const { data, error } = useQuery({
    queryKey: ["local", ...key],
    queryFn: () => load(session),
    meta: { collectionNames: collections.map((collection) => collection.name) },
    staleTime: Infinity,
    ...options,
  });
  return { data, error };
}

/** Reads one stored document. `data` is null while it is not on the device. */
export function useLocalDocument<Document>(
  collection: LocalCollection<Document>,
  id: string,
): Loadable<Document | null> {
  return useLocalQuery({ collections: [collection], key: [collection.name, "document", id] }, ({ store }) =>
    store.getDocument(collection, id),
  );
}

export function useMirrorStatus(collection: { name: string }): MirrorStatus | undefined {
  return useStore(useSession().mirrorStatuses, (statuses) => statuses[collection.name]);
}

export interface LocalList<Row> extends Loadable<Row[]> {
  loadMore(): void;
}

/** Reads a growing page of rows. It counts as loading, not empty, until `collections[0]` is mirrored. */
export function useLocalList<Row extends { id: string }>(
  { collections, key }: LocalQueryKey,
  load: (session: Session, limit: number) => Promise<Row[]>,
): LocalList<Row> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const mirror = useMirrorStatus(collections[0]);
  const { data, error } = useLocalQuery(
    { collections, key: [...key, limit] },
    (session) => load(session, limit),
    {
      placeholderData: keepPreviousData,
      structuralSharing: (previous, next) => reuseEqualRows(previous as Row[] | undefined, next as Row[]),
    },
  );
  const isAwaitingMirror = data?.length === 0 && mirror?.phase !== "complete";
  return {
    data: isAwaitingMirror ? undefined : data,
    error: error ?? mirror?.error,
    loadMore() {
      if (data?.length === limit) setLimit(limit * 2);
    },
  };
}
