import {
  getChangedFields,
  type DeletionResult,
  type InventoryItem,
  type ItemFormOutput,
} from "@hatchport/domain";

import type { PhotoValue } from "@/types/pickedFile";

import { enqueueItemPhotos, getItemPhotoUrls, removeItemPhotos } from "../media/itemPhotos";
import type { Session } from "../session";
import { INVENTORY } from "./inventoryQueries";
import { commitItemWrites, sendInventoryCommand, splitIntoBatches } from "./itemWrites";

/** An item and its note as they were when the editor opened. */
export interface EditedItem {
  item: InventoryItem;
  privateNote: string;
}

export interface ItemDraft {
  itemId: string;
  values: ItemFormOutput;
  photos: PhotoValue[];
  /** Undefined for a new item. */
  original?: EditedItem;
}

/** Removes the files that `itemIds` no longer show, unless another item does: a copied sheet row shares them. */
async function removeUnusedPhotos(session: Session, itemIds: string[], urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const rows = await session.store.executeSql<{ url: string }>(
    `SELECT value AS url FROM json_each(?) EXCEPT
     SELECT photo.value FROM documents, json_each(data, '$.photos') AS photo
     WHERE collection = ? AND documents.id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(urls), INVENTORY.name, JSON.stringify(itemIds)],
  );
  const unusedUrls = rows.map((row) => row.url);
  void removeItemPhotos(session, unusedUrls);
}

/** Writes only the edited fields, so that a sale made while the editor was open is not overwritten. */
export async function saveItem(
  session: Session,
  { itemId, values, photos, original }: ItemDraft,
): Promise<void> {
  const { privateNote, ...formFields } = values;
  const fields = { ...formFields, photos: getItemPhotoUrls(session, photos) };
  await enqueueItemPhotos(session, itemId, photos);
  await commitItemWrites(session, [
    {
      itemId,
      isNew: !original,
      fields: original ? getChangedFields(original.item, fields) : fields,
      privateNote: privateNote === (original?.privateNote ?? "") ? undefined : privateNote,
    },
  ]);
  const removedUrls = original?.item.photos.filter((url) => !fields.photos.includes(url)) ?? [];
  await removeUnusedPhotos(session, [itemId], removedUrls);
}

/** Deletes the items that are in no active deal, and reports the others. */
export async function deleteItems(session: Session, items: InventoryItem[]): Promise<DeletionResult> {
  const results: DeletionResult[] = [];
  const deletedIds: string[] = [];
  for (const batchItems of splitIntoBatches(items)) {
    const itemIds = batchItems.map((item) => item.id);
    const result = await sendInventoryCommand<DeletionResult>(session, { type: "deleteItems", itemIds });
    const deletedItems = batchItems.filter((item) => !result.blockedItemIds.includes(item.id));
    const photoUrls = deletedItems.flatMap((item) => item.photos);
    results.push(result);
    deletedIds.push(...deletedItems.map((item) => item.id));
    await removeUnusedPhotos(session, deletedIds, photoUrls);
  }
  return {
    blockedItemIds: results.flatMap((result) => result.blockedItemIds),
    dealIds: [...new Set(results.flatMap((result) => result.dealIds))],
  };
}
