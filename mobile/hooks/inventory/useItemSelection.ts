import type { InventoryItem } from "@hatchport/domain";
import { selectionAsync } from "expo-haptics";
import { useCallback, useState } from "react";

export interface ItemSelection {
  /** The selected items by id, in the order in which they were selected. */
  itemsById: ReadonlyMap<string, InventoryItem>;
  toggleItem(item: InventoryItem): void;
  addItems(items: InventoryItem[]): void;
  clearItems(): void;
}

/** Holds a selection that survives changes of search and filter. */
export function useItemSelection(): ItemSelection {
  const [itemsById, setItemsById] = useState<ItemSelection["itemsById"]>(new Map());
  const toggleItem = useCallback((item: InventoryItem) => {
    void selectionAsync();
    setItemsById((current) => {
      const next = new Map(current);
      if (!next.delete(item.id)) next.set(item.id, item);
      return next;
    });
  }, []);
  return {
    itemsById,
    toggleItem,
    addItems: (items) =>
      setItemsById((current) => new Map([...current, ...items.map((item) => [item.id, item] as const)])),
    clearItems: useCallback(() => setItemsById(new Map()), []),
  };
}
