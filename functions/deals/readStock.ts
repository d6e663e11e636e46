import type { InventoryItem, StockItems } from "@hatchport/domain";
import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";

import { getConversationRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "../inventory/references";

export function decodeStockItems(snapshots: DocumentSnapshot[]): StockItems {
  const items = snapshots.flatMap((snapshot) => decodeSnapshot<InventoryItem>(snapshot) ?? []);
  return new Map(items.filter((item) => !item.isDeleted).map((item) => [item.id, item]));
}

export async function readStockItems(transaction: Transaction, itemIds: string[]): Promise<StockItems> {
  return decodeStockItems(itemIds.length > 0 ? await transaction.getAll(...itemIds.map(getItemRef)) : []);
}

async function wasSharedByOwner(item: InventoryItem, conversationId: string): Promise<boolean> {
  const shares = await getConversationRef(conversationId)
    .collection("messages")
    .where("listingRef.itemId", "==", item.id)
    .where("senderId", "==", item.ownerId)
    .limit(1)
    .get();
  return !shares.empty;
}

/** Drops another trader's unlisted items, unless their owner put them in this deal or this chat. */
export async function selectVisibleItems(
  items: StockItems,
  actorId: string,
  deal: { conversationId: string; itemIds: string[] },
): Promise<StockItems> {
  const entries = [...items];
  const visibility = await Promise.all(
    entries.map(
      ([id, item]) =>
        item.listed ||
        item.ownerId === actorId ||
        deal.itemIds.includes(id) ||
        wasSharedByOwner(item, deal.conversationId),
    ),
  );
  return new Map(entries.filter((_entry, index) => visibility[index]));
}
