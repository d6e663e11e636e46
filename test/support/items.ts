import "./environment";

import { randomUUID } from "node:crypto";

import { decodeDocument, getItemStatus, type InventoryItem } from "@hatchport/domain";
import { encodeDocument, getDatabase } from "@hatchport/functions/common/firestore";
import { getItemRef } from "@hatchport/functions/inventory/references";
import { FieldValue } from "firebase-admin/firestore";

/** Returns a listed "Pastel Clown Ball Python" at 250.00 EUR, without storing it. */
export function buildItem(ownerId: string, overrides: Partial<InventoryItem> = {}): InventoryItem {
  const { quantity = 1, reservedQuantity = 0 } = overrides;
  return {
    id: randomUUID(),
    ownerId,
    species: "Ball Python",
    morph: "Pastel Clown",
    sex: "female",
    priceMinor: 25_000,
    currency: "EUR",
    quantity,
    reservedQuantity,
    status: getItemStatus({ quantity, reservedQuantity }),
    photos: [],
    listed: true,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export async function createItem(ownerId: string, overrides: Partial<InventoryItem> = {}) {
  const item = buildItem(ownerId, overrides);
  const { id, ...fields } = item;
  const updatedAt = overrides.updatedAt ?? FieldValue.serverTimestamp();
  await getItemRef(id).set(encodeDocument({ ...fields, updatedAt }));
  return item;
}

/** Stores `count` items in one batch, as an import does. */
export async function createItems(ownerId: string, count: number) {
  const items = Array.from({ length: count }, () => buildItem(ownerId));
  const batch = getDatabase().batch();
  for (const { id, ...fields } of items)
    batch.set(getItemRef(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
  await batch.commit();
  return items;
}

export async function readItem(itemId: string) {
  return decodeDocument<InventoryItem>(await getItemRef(itemId).get());
}
