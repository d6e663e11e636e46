import type { InventoryItem } from "@hatchport/domain";

import { INVENTORY, ITEM_NOTES } from "@/services/inventory/inventoryQueries";
import { getItemSource } from "@/services/inventory/listedItems";
import type { Loadable } from "@/types/loadable";

import { useLiveSource } from "../useLiveSource";
import { useLocalDocument, useMirrorStatus } from "../useLocalQuery";

/** Returns an own or a listed item. `data` is null when it is deleted or hidden from this user. */
export function useItem(itemId: string): Loadable<InventoryItem | null> {
  const ownItem = useLocalDocument(INVENTORY, itemId);
  const listedItem = useLiveSource(ownItem.data === null ? getItemSource(itemId) : undefined);
  const { data, error } = ownItem.data === null ? listedItem : ownItem;
  return { data: data?.isDeleted ? null : data, error };
}

/** Returns the owner's private note, which is empty when there is none. */
export function usePrivateNote(itemId: string): Loadable<string> {
  const { data: note, error } = useLocalDocument(ITEM_NOTES, itemId);
  const mirror = useMirrorStatus(ITEM_NOTES);
  const hasNoNote = note === null && mirror?.phase === "complete";
  return { data: hasNoNote ? "" : note?.text, error: error ?? mirror?.error };
}
