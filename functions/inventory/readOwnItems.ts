import { AppError, type InventoryItem } from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "./references";

/** Reads items, tombstones included. Another user's item is reported like one that does not exist. */
export async function readOwnItems(
  transaction: Transaction,
  ownerId: string,
  itemIds: string[],
): Promise<InventoryItem[]> {
  const snapshots = await transaction.getAll(...itemIds.map(getItemRef));
  return snapshots.map((snapshot) => {
    const item = decodeSnapshot<InventoryItem>(snapshot);
    if (item?.ownerId !== ownerId) throw new AppError("notFound", `ownerId=${ownerId} has no itemId=${snapshot.id}`);
    return item;
  });
}
