import * as z from "zod";

import { documentIdSchema } from "../common";
import { itemFieldsSchema, type ItemFields } from "./item";

/** The most items in one batched write or one inventory command. */
export const MAX_ITEMS_PER_BATCH = 200;

/** The creation or update of one item by its owner. */
export interface ItemWrite {
  itemId: string;
  isNew: boolean;
  /** Every field of a new item, or the changed fields of a stored one, where undefined removes a field. */
  fields: Partial<ItemFields>;
  /** Undefined leaves the note as it is. */
  privateNote?: string;
}

/** The changes that only the server makes, because they affect an item's status or depend on its deals. */
export const inventoryCommandSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("deleteItems"),
    itemIds: z.array(documentIdSchema).min(1).max(MAX_ITEMS_PER_BATCH),
  }),
  z.object({
    type: z.literal("setQuantities"),
    quantities: z
      .array(z.object({ itemId: documentIdSchema, quantity: itemFieldsSchema.shape.quantity }))
      .min(1)
      .max(MAX_ITEMS_PER_BATCH),
  }),
]);

export type InventoryCommand = z.infer<typeof inventoryCommandSchema>;
export type ItemQuantity = Extract<InventoryCommand, { type: "setQuantities" }>["quantities"][number];

/** The items that a deletion left in place, and the active deals that they are in. */
export interface DeletionResult {
  blockedItemIds: string[];
  dealIds: string[];
}
