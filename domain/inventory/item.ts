import * as z from "zod";

import type { ListingRef } from "../chat";
import { calendarDateSchema } from "../common";
import { amountMinorSchema, currencySchema } from "../money";

export const MAX_ITEM_PHOTOS = 8;
export const MAX_ITEM_QUANTITY = 100_000;
export const MAX_PRIVATE_NOTE_LENGTH = 10_000;
/** Each shared item is a chat message with its own notification. */
export const MAX_ITEMS_PER_SHARE = 20;
/** The most items that one query may read from another trader's inventory. */
export const MAX_TRADER_ITEMS_PER_QUERY = 200;

export const ITEM_TEXT_LIMITS = {
  species: 100,
  morph: 300,
  title: 300,
  animalId: 100,
  description: 10_000,
  url: 1000,
};

export const ITEM_SEXES = ["male", "female", "unknown"] as const;
export const ITEM_STATUSES = ["available", "reserved", "sold"] as const;

export type ItemSex = (typeof ITEM_SEXES)[number];
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** Whether `text` is a real `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function isHatchDate(text: string): boolean {
  const firstDay = `${text}-01-01`.slice(0, 10);
  return /^(19|20)\d\d(-\d\d){0,2}$/.test(text) && calendarDateSchema.safeParse(firstDay).success;
}

/** Pasted text often has these. They are stored as spaces, or one species would appear twice in the filter. */
export const NO_BREAK_SPACES = /[\u00a0\u202f]/g;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(NO_BREAK_SPACES, " "))
    .max(maxLength, "tooLong");
}

/** The fields that an owner writes. Every signed-in user can read all of them while the item is listed. */
export const itemFieldsSchema = z.object({
  species: createTextSchema(ITEM_TEXT_LIMITS.species).min(1, "required"),
  morph: createTextSchema(ITEM_TEXT_LIMITS.morph),
  sex: z.enum(ITEM_SEXES),
  hatchDate: z.string().refine(isHatchDate, "invalidDate").optional(),
  /** The price of one unit. 0 means that no price is set. */
  priceMinor: amountMinorSchema,
  currency: currencySchema,
  /** Units in stock, reserved ones included. It is 0 only when the item is sold. */
  quantity: z.int().min(0).max(MAX_ITEM_QUANTITY),
  /** Store URLs or https links. The first is the cover. */
  photos: z.array(z.string()).max(MAX_ITEM_PHOTOS),
  listed: z.boolean(),
  title: createTextSchema(ITEM_TEXT_LIMITS.title).optional(),
  description: createTextSchema(ITEM_TEXT_LIMITS.description).optional(),
  /** The breeder's own identifier. */
  animalId: createTextSchema(ITEM_TEXT_LIMITS.animalId).optional(),
  /** The animals in one unit, for a lot that is priced and sold as a whole. */
  groupSize: z.int().min(2).max(MAX_ITEM_QUANTITY).optional(),
  /** The marketplace listing from which the item was imported. */
  sourceUrl: createTextSchema(ITEM_TEXT_LIMITS.url).optional(),
});

export type ItemFields = z.infer<typeof itemFieldsSchema>;

const ITEM_FIELD_NAMES = itemFieldsSchema.keyof().options;

/** The document `inventory/{id}`. Only the server changes the fields that are declared here. */
export interface InventoryItem extends ItemFields {
  id: string;
  ownerId: string;
  status: ItemStatus;
  reservedQuantity: number;
  /** Marks a tombstone, which tells the owner's other devices about the deletion. */
  isDeleted?: boolean;
  updatedAt: number;
}

/** The document `users/{ownerId}/itemNotes/{itemId}`, which only the owner can read. */
export interface ItemNote {
  id: string;
  text: string;
  updatedAt: number;
}

type Stock = Pick<InventoryItem, "quantity" | "reservedQuantity">;

export function getItemTitle({
  title,
  morph,
  species,
}: Pick<ItemFields, "title" | "morph" | "species">): string {
  return title || `${morph} ${species}`.trim();
}

export function getItemSearchText(item: ItemFields): string {
  return [item.title, item.morph, item.species, item.animalId, item.hatchDate].join(" ");
}

export function getAvailableQuantity({ quantity, reservedQuantity }: Stock): number {
  return quantity - reservedQuantity;
}

export function getItemStatus({ quantity, reservedQuantity }: Stock): ItemStatus {
  if (quantity === 0) return "sold";
  return reservedQuantity > 0 ? "reserved" : "available";
}

/** Returns the copy of an item that a chat message carries. */
export function toListingRef(item: InventoryItem): ListingRef {
  return {
    source: "inventory",
    itemId: item.id,
    title: getItemTitle(item),
    morph: item.morph,
    ...(item.priceMinor > 0 && { priceMinor: item.priceMinor, currency: item.currency }),
    ...(item.photos.length > 0 && { imageUrl: item.photos[0] }),
  };
}

/** Returns those of `changes` that differ from `item`. An undefined value stands for a removed field. */
export function getChangedFields(item: ItemFields, changes: Partial<ItemFields>): Partial<ItemFields> {
  const changedNames = ITEM_FIELD_NAMES.filter(
    (name) => name in changes && JSON.stringify(changes[name]) !== JSON.stringify(item[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, changes[name]]));
}
