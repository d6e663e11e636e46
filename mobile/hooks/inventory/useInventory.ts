import type { InventoryItem } from "@hatchport/domain";

import {
  INVENTORY,
  listItems,
  listSpecies,
  type InventoryFilter,
} from "@/services/inventory/inventoryQueries";

import { useLocalList, useLocalQuery, type LocalList } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useInventory(filter: InventoryFilter): LocalList<InventoryItem> {
  return useLocalList({ collections: [INVENTORY], key: ["inventory", filter] }, (session, limit) =>
    listItems(session, filter, limit),
  );
}

/** Loads every item that matches a filter, including those that are not on screen. */
export function useLoadMatchingItems(): Mutation<InventoryFilter, InventoryItem[]> {
  return useSessionMutation(listItems);
}

/** The query scans every row, so it runs only while `isEnabled`. */
export function useSpeciesNames(isEnabled = true): string[] {
  const queryKey = { collections: [INVENTORY], key: ["inventorySpecies"] };
  return useLocalQuery(queryKey, listSpecies, { enabled: isEnabled }).data ?? [];
}
