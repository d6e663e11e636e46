import type { InventoryItem } from "@hatchport/domain";

import {
  INVENTORY,
  listItems,
  listSpecies,
  type InventoryFilter,
} from "@/services/inventory/inventoryQueries";
import { waitForInventory } from "@/services/inventory/inventorySync";

import { useLocalList, useLocalQuery, type LocalList } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useInventory(filter: InventoryFilter): LocalList<InventoryItem> {
  return useLocalList({ collections: [INVENTORY], key: ["inventory", filter] }, (session, limit) =>
    listItems(session, filter, limit),
  );
}

export function useIsInventoryEmpty(): boolean {
  const queryKey = { collections: [INVENTORY], key: ["firstInventoryItem"] };
  return useLocalList(queryKey, (session) => listItems(session, {}, 1)).data?.length === 0;
}

/** Loads every item that matches a filter, including those that are not on screen. */
export function useLoadMatchingItems(): Mutation<InventoryFilter, InventoryItem[]> {
  return useSessionMutation(async (session, filter) => {
    await waitForInventory(session);
    return listItems(session, filter);
  });
}

/** The query scans every row, so it runs only while `isEnabled`. */
export function useSpeciesNames(isEnabled = true): string[] {
  const queryKey = { collections: [INVENTORY], key: ["inventorySpecies"] };
  return useLocalQuery(queryKey, listSpecies, { enabled: isEnabled }).data ?? [];
}
