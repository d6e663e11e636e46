import {
  getChangedFields,
  getRepricedFields,
  toListingRef,
  type InventoryItem,
  type ItemFields,
  type Language,
  type PriceChange,
} from "@hatchport/domain";

import { openConversation } from "../chat/conversationService";
import type { Session } from "../session";
import { INVENTORY } from "./inventoryQueries";
import { commitItemWrites } from "./itemWrites";

/** Applies `getChanges` to the current version of each item. */
async function updateItems(
  session: Session,
  items: InventoryItem[],
  getChanges: (item: InventoryItem) => Partial<ItemFields>,
): Promise<void> {
  const itemIds = items.map((item) => item.id);
  const writes = (await session.store.getDocuments(INVENTORY, itemIds))
    .filter((item) => !item.isDeleted)
    .map((item) => ({ itemId: item.id, isNew: false, fields: getChangedFields(item, getChanges(item)) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  await commitItemWrites(session, writes);
}

export interface RepriceRequest {
  items: InventoryItem[];
  change: PriceChange;
}

/** A discount applies to the prices in `items`, which the user saw, so a retry never discounts twice. */
export function repriceItems(session: Session, { items, change }: RepriceRequest): Promise<void> {
  const fieldsById = new Map(items.map((item) => [item.id, getRepricedFields(item, change)]));
  return updateItems(session, items, ({ id }) => fieldsById.get(id) ?? {});
}

export interface ListingRequest {
  items: InventoryItem[];
  listed: boolean;
}

/** An item without a price stays unlisted. */
export function setItemsListed(session: Session, { items, listed }: ListingRequest): Promise<void> {
  return updateItems(session, items, ({ priceMinor }) => ({ listed: listed && priceMinor > 0 }));
}

export interface ShareRequest {
  items: InventoryItem[];
  recipientId: string;
}

/** Queues one listing message for each item, and returns the id of the conversation. */
export async function shareItems(
  session: Session,
  { items, recipientId }: ShareRequest,
  language: Language,
): Promise<string> {
  const conversationId = await openConversation(session, recipientId);
  for (const listingRef of items.map(toListingRef)) {
    await session.outbox.enqueueMessage(conversationId, { kind: "listing", body: "", listingRef }, language);
  }
  return conversationId;
}
