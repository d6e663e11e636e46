import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";

import { normalizeSearchText } from "../../common";
import type { InventoryItem, ItemFields } from "../item";
import type { SheetRow } from "./readInventorySheet";

const HASH_BYTE_COUNT = 10;

/** Identifies an animal by what does not change when it is repriced or sold. */
function getFingerprint({ sourceUrl, animalId, species, morph, title, sex, hatchDate }: ItemFields): string {
  return normalizeSearchText([sourceUrl, animalId, species, morph, title, sex, hatchDate].join("|"));
}

/** The keys by which a row finds an item that it did not create, the most reliable first. */
const KEY_GETTERS: ((item: ItemFields) => string | undefined)[] = [
  (item) => item.sourceUrl,
  (item) => item.animalId?.toLowerCase(),
  getFingerprint,
];

/** Returns a function that gives the same sequence of ids for a key on every run, skipping `unavailableIds`. */
function createIdGenerator(
  ownerId: string,
  unavailableIds: Set<string | undefined>,
): (key: string) => string {
  const useCounts = new Map<string, number>();
  return (key) => {
    let itemId: string;
    do {
      const useCount = useCounts.get(key) ?? 0;
      useCounts.set(key, useCount + 1);
      const hash = sha256(utf8ToBytes(`${useCount} ${key}`)).subarray(0, HASH_BYTE_COUNT);
      itemId = `import-${ownerId}-${bytesToHex(hash)}`;
    } while (unavailableIds.has(itemId));
    return itemId;
  };
}

/**
 * Returns the document id of each row: that of the stored item which it describes, or a new one. A new id
 * is derived from the row, so repeating an interrupted import writes the same documents again.
 */
export function matchRows(rows: SheetRow[], storedItems: InventoryItem[], ownerId: string): string[] {
  const liveItems = storedItems.filter((item) => !item.isDeleted);
  const liveIds = new Set(liveItems.map((item) => item.id));
  const deletedIds = storedItems.filter((item) => item.isDeleted).map((item) => item.id);
  const generateId = createIdGenerator(ownerId, new Set([...deletedIds, ...rows.map((row) => row.itemId)]));
  const itemIds = rows.map(({ itemId, item }) =>
    itemId && liveIds.has(itemId)
      ? itemId
      : generateId(itemId ?? item.sourceUrl ?? item.animalId ?? getFingerprint(item)),
  );

  for (const getKey of KEY_GETTERS) {
    const matchedIds = new Set(itemIds);
    const candidateIds = new Map<string | undefined, string[]>();
    for (const item of liveItems) {
      const key = !matchedIds.has(item.id) && getKey(item);
      if (!key) continue;
      if (!candidateIds.has(key)) candidateIds.set(key, []);
      candidateIds.get(key)?.push(item.id);
    }
    if (candidateIds.size === 0) continue;
    rows.forEach(({ item }, index) => {
      if (liveIds.has(itemIds[index])) return;
      itemIds[index] = candidateIds.get(getKey(item))?.shift() ?? itemIds[index];
    });
  }
  return itemIds;
}
