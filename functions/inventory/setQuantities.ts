import { AppError, getItemStatus, type ItemQuantity } from "@hatchport/domain";
import { FieldValue } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";
import { refreshOpenOffers } from "../deals/refreshOpenOffers";
import { readOwnItems } from "./readOwnItems";
import { getItemRef } from "./references";

/** Sets stock counts with the status that follows from them, and updates the open offers on those items. */
export async function setQuantities(ownerId: string, quantities: ItemQuantity[]): Promise<void> {
  const itemIds = quantities.map(({ itemId }) => itemId);
  await getDatabase().runTransaction(async (transaction) => {
    const items = await readOwnItems(transaction, ownerId, itemIds);
    items.forEach(({ id, reservedQuantity, isDeleted }, index) => {
      const { quantity } = quantities[index];
      if (isDeleted) throw new AppError("notFound", `itemId=${id} is deleted`);
      if (quantity < reservedQuantity) {
        const message = `quantity=${quantity} is below reservedQuantity=${reservedQuantity} of itemId=${id}`;
        throw new AppError("quantityBelowReserved", message);
      }
      const status = getItemStatus({ quantity, reservedQuantity });
      transaction.update(getItemRef(id), { quantity, status, updatedAt: FieldValue.serverTimestamp() });
    });
  });
  await refreshOpenOffers(ownerId, itemIds);
}
