import {
  getAvailableQuantity,
  getItemSearchText,
  normalizeSearchText,
  type InventoryItem,
} from "@hatchport/domain";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { fetchListedItems, type ListedItemPage } from "@/services/inventory/listedItems";

import { useSession } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import type { LocalList } from "../useLocalQuery";

/** Pages load by themselves until the screen is full, and all of them load for a search. */
const MIN_MATCH_COUNT = 12;
const RETRY_INTERVAL_MS = 3000;

function findMatches(pages: ListedItemPage[], searchText: string): InventoryItem[] {
  const words = normalizeSearchText(searchText).split(" ");
  return pages
    .flatMap((page) => page.items)
    .filter((item) => {
      const itemText = normalizeSearchText(getItemSearchText(item));
      return getAvailableQuantity(item) > 0 && words.every((word) => itemText.includes(word));
    });
}

/** Returns the listed items of a trader that still have an unreserved unit. */
export function useTraderItems(ownerId: string, searchText = ""): LocalList<InventoryItem> {
  const session = useSession();
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ["traderItems", ownerId],
    queryFn: ({ pageParam }) => fetchListedItems(session, ownerId, pageParam),
    initialPageParam: undefined as ListedItemPage["nextCursor"],
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
    refetchOnWindowFocus: false,
  });
  const matches = useMemo(() => data && findMatches(data.pages, searchText), [data, searchText]);
  const canLoadMore = hasNextPage && !isFetching && !error;
  const needsMore = searchText !== "" || (matches?.length ?? 0) < MIN_MATCH_COUNT;

  useEffect(() => {
    if (canLoadMore && needsMore) void fetchNextPage();
  }, [canLoadMore, needsMore, fetchNextPage, data]);

  return {
    data: matches?.length === 0 && hasNextPage ? undefined : matches,
    error,
    loadMore() {
      if (canLoadMore) void fetchNextPage();
    },
  };
}
