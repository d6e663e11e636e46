import {
  ACTIVE_DEAL_STATUSES,
  decodeDocument,
  type Deal,
  type DeletionResult,
  type InventoryItem,
} from "@hatchport/domain";
import { FieldValue } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";
import { buildItemSaleQueries } from "../deals/itemSaleQueries";
import { refreshOpenOffers } from "../deals/refreshOpenOffers";
import { readOwnItems } from "./readOwnItems";
import { getItemNoteRef, getItemRef, getItemTranslationRef } from "./references";

type DealItems = Pick<Deal, "id" | "itemIds">;

const TOMBSTONE_FIELDS: Omit<InventoryItem, "id" | "ownerId" | "currency" | "updatedAt"> = {
  isDeleted: true,
  species: "",
  morph: "",
  sex: "unknown",
  priceMinor: 0,
  quantity: 0,
  reservedQuantity: 0,
  status: "sold",
  photos: [],
  listed: false,
};

/** A deal past negotiation has reserved its items, so only reserved items are looked up in those. */
async function readActiveSales(sellerId: string, items: InventoryItem[]): Promise<DealItems[]> {
  const queries = ACTIVE_DEAL_STATUSES.flatMap((status) => {
    const itemIds = items
      .filter((item) => status === "negotiating" || item.reservedQuantity > 0)
      .map((item) => item.id);
    return buildItemSaleQueries(sellerId, itemIds).map((sales) => sales.where("status", "==", status));
  });
  const results = await Promise.all(queries.map((query) => query.select("itemIds").get()));
  return results.flatMap(({ docs }) => docs.map(decodeDocument<DealItems>));
}

/** Replaces each item that is in no active deal with a tombstone, and erases its note and translations. */
function writeTombstones(ownerId: string, itemIds: string[]): Promise<DeletionResult> {
  return getDatabase().runTransaction(async (transaction) => {
    const [items, notes] = await Promise.all([
      readOwnItems(transaction, ownerId, itemIds),
      transaction.getAll(...itemIds.map((itemId) => getItemNoteRef(ownerId, itemId))),
    ]);
    // The deals need no lock: a reservation writes the items, which this transaction has locked.
    const blockingDeals = await readActiveSales(ownerId, items);
    const dealItemIds = new Set(blockingDeals.flatMap((deal) => deal.itemIds));
    const updatedAt = FieldValue.serverTimestamp();
    items.forEach(({ id, currency }, index) => {
      if (dealItemIds.has(id)) return;
      transaction.set(getItemRef(id), { ...TOMBSTONE_FIELDS, ownerId, currency, updatedAt });
      if (notes[index].exists) transaction.set(notes[index].ref, { text: "", updatedAt });
      transaction.delete(getItemTranslationRef(ownerId, id));
    });
    return {
      blockedItemIds: itemIds.filter((id) => dealItemIds.has(id)),
      dealIds: [...new Set(blockingDeals.map((deal) => deal.id))],
    };
  });
}

/** Deletes the items that are in no active deal. An offer made during the deletion is marked unavailable. */
export async function deleteItems(ownerId: string, itemIds: string[]): Promise<DeletionResult> {
  const result = await writeTombstones(ownerId, itemIds);
  await refreshOpenOffers(
    ownerId,
    itemIds.filter((id) => !result.blockedItemIds.includes(id)),
  );
  return result;
}
