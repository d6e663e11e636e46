import { MAX_TRADER_ITEMS_PER_QUERY, type InventoryItem } from "@hatchport/domain";
import {
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type FirestoreError,
  type QueryDocumentSnapshot,
} from "firebase/firestore";

import type { Session } from "../session";
import { decodeSnapshot, listenToDocument } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";
import { getInventoryRef } from "./inventoryQueries";

const FIRST_PAGE_SIZE = 40;

export interface ListedItemPage {
  items: InventoryItem[];
  /** Undefined on the last page. */
  nextCursor?: QueryDocumentSnapshot;
}

/** Reads one page of the items that `ownerId` has listed, the most recently updated first. */
export async function fetchListedItems(
  session: Session,
  ownerId: string,
  cursor?: QueryDocumentSnapshot,
): Promise<ListedItemPage> {
  const pageSize = cursor ? MAX_TRADER_ITEMS_PER_QUERY : FIRST_PAGE_SIZE;
  const { docs } = await getDocsFromServer(
    query(
      getInventoryRef(session),
      where("ownerId", "==", ownerId),
      where("listed", "==", true),
      orderBy("updatedAt", "desc"),
      ...(cursor ? [startAfter(cursor)] : []),
      limit(pageSize),
    ),
  );
  return { items: docs.map(decodeSnapshot<InventoryItem>), nextCursor: docs[pageSize - 1] };
}

/** Reports null for an item that does not exist or that its owner has not listed. */
export function getItemSource(itemId: string): LiveSource<InventoryItem | null> {
  return {
    key: `inventory/${itemId}`,
    isStored: true,
    listen: (session, observer) =>
      listenToDocument<InventoryItem>(doc(getInventoryRef(session), itemId), {
        next: observer.next,
        error(error) {
          if ((error as FirestoreError).code === "permission-denied") observer.next(null);
          else observer.error?.(error);
        },
      }),
  };
}
