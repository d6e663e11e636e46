import {
  getItemSearchText,
  type InventoryItem,
  type ItemNote,
  type ItemSex,
  type ItemStatus,
} from "@hatchport/domain";
import { collection, query, where, type CollectionReference } from "firebase/firestore";

import type { Session } from "../session";
import type { MirroredCollection } from "../sync/mirror";

export function getInventoryRef({ firestore }: Session): CollectionReference {
  return collection(firestore, "inventory");
}

export function getItemNotesRef({ firestore, userId }: Session): CollectionReference {
  return collection(firestore, "users", userId, "itemNotes");
}

/** The signed-in user's own items, tombstones included. */
export const INVENTORY: MirroredCollection<InventoryItem> = {
  name: "inventory",
  getSortKey: (item) => item.updatedAt,
  getSearchText: getItemSearchText,
  createQuery: (session) => query(getInventoryRef(session), where("ownerId", "==", session.userId)),
};

export const ITEM_NOTES: MirroredCollection<ItemNote> = {
  name: "itemNotes",
  getSortKey: (note) => note.updatedAt,
  createQuery: getItemNotesRef,
};

const IS_NOT_DELETED = "data->>'isDeleted' IS NOT TRUE";

export type StatusFilter = ItemStatus | "unlisted";

/** A lot with some units reserved matches both `available` and `reserved`. */
const STATUS_CONDITIONS: Record<StatusFilter, string> = {
  available: "data->>'quantity' > data->>'reservedQuantity'",
  reserved: "data->>'status' = 'reserved'",
  sold: "data->>'status' = 'sold'",
  unlisted: "NOT data->>'listed'",
};

/** Prices are never converted, so they are ordered within each currency. Missing values come last. */
const SORT_EXPRESSIONS = {
  recent: "sort_key DESC",
  name: "search_text",
  priceAscending: "data->>'priceMinor' = 0, data->>'currency', data->>'priceMinor'",
  priceDescending: "data->>'priceMinor' = 0, data->>'currency', data->>'priceMinor' DESC",
  youngest: "data->>'hatchDate' DESC",
  oldest: "data->>'hatchDate' NULLS LAST",
};

export type ItemSort = keyof typeof SORT_EXPRESSIONS;

export interface InventoryFilter {
  searchText?: string;
  species?: string;
  sex?: ItemSex;
  status?: StatusFilter;
  sort?: ItemSort;
}

export function listItems(
  { store }: Session,
  { searchText, species, sex, status, sort = "recent" }: InventoryFilter,
  limit?: number,
): Promise<InventoryItem[]> {
  const conditions = [
    IS_NOT_DELETED,
    status && STATUS_CONDITIONS[status],
    species && "data->>'species' = ? COLLATE NOCASE",
    sex && "data->>'sex' = ?",
  ];
  return store.listDocuments(INVENTORY, {
    where: conditions.filter(Boolean).join(" AND "),
    parameters: [species, sex].flatMap((value) => value || []),
    orderBy: `${SORT_EXPRESSIONS[sort]}, id DESC`,
    searchText,
    limit,
  });
}

/** Lists the species in the user's inventory, the most frequent first. */
export async function listSpecies({ store }: Session): Promise<string[]> {
  const rows = await store.executeSql<{ species: string }>(
    `SELECT data->>'species' AS species FROM documents INDEXED BY item_summaries
     WHERE collection = 'inventory' AND ${IS_NOT_DELETED}
     GROUP BY species COLLATE NOCASE ORDER BY count(*) DESC, species`,
  );
  return rows.map((row) => row.species);
}
