import type { Query } from "firebase-admin/firestore";

import { getDealsRef } from "./references";

/** Firestore's limit for `array-contains-any`. */
const MAX_IDS_PER_QUERY = 30;

/** Returns queries that together match each sale of one of `itemIds`. Several can match the same deal. */
export function buildItemSaleQueries(sellerId: string, itemIds: string[]): Query[] {
  const queries: Query[] = [];
  for (let start = 0; start < itemIds.length; start += MAX_IDS_PER_QUERY) {
    const batchIds = itemIds.slice(start, start + MAX_IDS_PER_QUERY);
    queries.push(
      getDealsRef().where("sellerId", "==", sellerId).where("itemIds", "array-contains-any", batchIds),
    );
  }
  return queries;
}
