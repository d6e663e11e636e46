import {
  ACTIVE_DEAL_STATUSES,
  decodeDocument,
  type Deal,
  type DeletionResult,
  type InventoryItem,
} from "@hatchport/domain";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";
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

async function readActiveSales(transaction: Transaction, sellerId: string): Promise<DealItems[]> {
  const { docs } = await transaction.get(
    getDatabase()
      .collection("deals")
      .where("sellerId", "==", sellerId)
      .where("status", "in", ACTIVE_DEAL_STATUSES)
      .select("itemIds"),
  );
  return docs.map(decodeDocument<DealItems>);
}

/** Replaces each item that is in no active deal with a tombstone, and erases its note and translations. */
export function deleteItems(ownerId: string, itemIds: string[]): Promise<DeletionResult> {
  return getDatabase().runTransaction(async (transaction) => {
    const [items, notes, activeSales] = await Promise.all([
      readOwnItems(transaction, ownerId, itemIds),
      transaction.getAll(...itemIds.map((itemId) => getItemNoteRef(ownerId, itemId))),
      readActiveSales(transaction, ownerId),
    ]);
    const blockingDeals = activeSales.filter((deal) => deal.itemIds.some((id) => itemIds.includes(id)));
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
      dealIds: blockingDeals.map((deal) => deal.id),
    };
  });
}
