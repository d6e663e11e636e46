import type { Deal, DealStatus } from "@hatchport/domain";

import {
  countDealsByStatus,
  DEALS,
  listDeals,
  type DealCounts,
  type DealFilter,
} from "@/services/deals/dealService";
import type { Loadable } from "@/types/loadable";

import {
  useLocalDocument,
  useLocalList,
  useLocalQuery,
  useMirrorStatus,
  type LocalList,
} from "../useLocalQuery";

export type { DealFilter };

/** `data` is null when the user has no such deal. */
export function useDeal(dealId: string): Loadable<Deal | null> {
  const { data, error } = useLocalDocument(DEALS, dealId);
  const mirror = useMirrorStatus(DEALS);
  const isAwaitingMirror = data === null && mirror?.phase !== "complete";
  return { data: isAwaitingMirror ? undefined : data, error: error ?? mirror?.error };
}

export function useDeals(filter: DealFilter): LocalList<Deal> {
  return useLocalList({ collections: [DEALS], key: ["deals", filter] }, (session, limit) =>
    listDeals(session, filter, limit),
  );
}

export function useDealCounts(): Partial<Record<DealStatus, DealCounts>> {
  return useLocalQuery({ collections: [DEALS], key: ["dealCounts"] }, countDealsByStatus).data ?? {};
}

/** False while the deals are still loading. */
export function useHasNoDeals(): boolean {
  const { data: latestDeals } = useLocalList({ collections: [DEALS], key: ["latestDeal"] }, (session) =>
    listDeals(session, {}, 1),
  );
  return latestDeals?.length === 0;
}

/** Sums one of the counts over all statuses. */
export function useTotalDealCount(countName: keyof DealCounts): number {
  return Object.values(useDealCounts()).reduce((total, counts) => total + counts[countName], 0);
}
