import { getDefaultCurrency, type InventoryItem } from "@hatchport/domain";

import {
  INVENTORY,
  listItems,
  listSpecies,
  type InventoryFilter,
} from "@/services/inventory/inventoryQueries";
import { waitForInventory } from "@/services/inventory/inventorySync";

import { useProfile } from "../useAppContext";
import { useLocalList, useLocalQuery, type LocalList } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useInventory(filter: InventoryFilter): LocalList<InventoryItem> {
  return useLocalList({ collections: [INVENTORY], key: ["inventory", filter] }, (session, limit) =>
    listItems(session, filter, limit),
  );
}

function useLatestItems(): InventoryItem[] | undefined {
  const queryKey = { collections: [INVENTORY], key: ["latestInventoryItem"] };
  return useLocalList(queryKey, (session) => listItems(session, {}, 1)).data;
}

export function useIsInventoryEmpty(): boolean {
  return useLatestItems()?.length === 0;
}

/** Returns the currency of the item that changed last, or else that of the user's country. */
export function useUsualCurrency(): string {
  const { country } = useProfile();
  return useLatestItems()?.[0]?.currency ?? getDefaultCurrency(country);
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
