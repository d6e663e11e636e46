import { AppError, toListingRef, type InventoryItem, type PinnedItem } from "@hatchport/domain";

import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "../inventory/references";
import { updateAsHost } from "./updateLiveStream";

async function readPinnedItem(hostId: string, itemId: string): Promise<PinnedItem> {
  const item = decodeSnapshot<InventoryItem>(await getItemRef(itemId).get());
  if (item?.ownerId !== hostId || item.isDeleted) {
    throw new AppError("notFound", `hostId=${hostId} owns no item with itemId=${itemId}`);
  }
  if (!item.listed) throw new AppError("pinNeedsListing", `itemId=${itemId} has listed=false`);
  return { ...toListingRef(item), itemId };
}

/** Pins one of the host's listed animals, or removes the pin for a null `itemId`. */
export function pinItem(hostId: string, streamId: string, itemId: string | null): Promise<void> {
  return updateAsHost(hostId, streamId, async () => ({
    pinnedItem: itemId === null ? null : await readPinnedItem(hostId, itemId),
  }));
}
