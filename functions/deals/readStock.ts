import { STOCK_ITEM_FIELDS, type StockItem, type StockItems } from "@hatchport/domain";
import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";

import { getConversationRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "../inventory/references";

export function decodeStockItems(snapshots: DocumentSnapshot[]): StockItems {
  const items = snapshots.flatMap((snapshot) => decodeSnapshot<StockItem>(snapshot) ?? []);
  return new Map(items.filter((item) => !item.isDeleted).map((item) => [item.id, item]));
}

export async function readStockItems(transaction: Transaction, itemIds: string[]): Promise<StockItems> {
  if (itemIds.length === 0) return new Map();
  return decodeStockItems(
    await transaction.getAll(...itemIds.map(getItemRef), { fieldMask: [...STOCK_ITEM_FIELDS] }),
  );
}

async function wasSharedByOwner(item: StockItem, conversationId: string): Promise<boolean> {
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
