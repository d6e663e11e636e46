import type { DealStatus } from "@hatchport/domain";

import type { DealFilter } from "@/services/deals/dealService";

/** A filter chip of the Deals tab. */
export type DealView = "all" | "waiting" | "archived" | DealStatus;

/** Deals that were put aside appear only in their own view, and in the results of a search. */
export function getViewFilter(view: DealView, searchText: string): DealFilter {
  if (view === "waiting") return { searchText, isWaiting: true };
  if (view === "archived") return { searchText, isArchived: true };
  return {
    searchText,
    status: view === "all" ? undefined : view,
    isArchived: searchText ? undefined : false,
  };
}
