import type { InventoryItem } from "@hatchport/domain";
import { selectionAsync } from "expo-haptics";
import { useCallback, useState } from "react";

type ItemsById = ReadonlyMap<string, InventoryItem>;

const NO_ITEMS: ItemsById = new Map();

export interface ItemSelection {
  /** True from the first toggle or addition until `clearItems`, even while nothing is selected. */
  isActive: boolean;
  /** In the order in which the items were selected. */
  itemsById: ItemsById;
  toggleItem(item: InventoryItem): void;
  addItems(items: InventoryItem[]): void;
  clearItems(): void;
}

/** Holds a selection that survives changes of search and filter. */
export function useItemSelection(): ItemSelection {
  const [itemsById, setItemsById] = useState<ItemsById>();
  const toggleItem = useCallback((item: InventoryItem) => {
    void selectionAsync();
    setItemsById((current) => {
      const next = new Map(current);
      if (!next.delete(item.id)) next.set(item.id, item);
      return next;
    });
  }, []);
  return {
    isActive: itemsById !== undefined,
    itemsById: itemsById ?? NO_ITEMS,
    toggleItem,
    addItems: (items) =>
      setItemsById(
        (current = NO_ITEMS) => new Map([...current, ...items.map((item) => [item.id, item] as const)]),
      ),
    clearItems: useCallback(() => setItemsById(undefined), []),
  };
}
