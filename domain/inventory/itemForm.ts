import * as z from "zod";

import { createAmountSchema, formatAmountInput } from "../money";
import {
  itemFieldsSchema,
  MAX_ITEM_QUANTITY,
  MAX_PRIVATE_NOTE_LENGTH,
  type InventoryItem,
  type ItemFields,
} from "./item";

type TypedField =
  "title" | "description" | "animalId" | "hatchDate" | "priceMinor" | "quantity" | "groupSize";

export type ItemFormOutput = Omit<ItemFields, "photos" | "sourceUrl"> & { privateNote: string };
/** The editor's state, in which numbers and optional fields are the text that the user typed. */
export type ItemFormValues = Omit<ItemFormOutput, TypedField> & Record<TypedField, string>;

interface ItemFormContext {
  currency: string;
  locale: string;
  /** The calendar date on the user's device. */
  today: string;
  stored?: Pick<InventoryItem, "status" | "reservedQuantity">;
}

function createCountSchema(minimum: number): z.ZodType<number, string> {
  return z
    .string()
    .normalize("NFKC")
    .trim()
    .regex(/^\d+$/, "itemCountInvalid")
    .transform(Number)
    .pipe(z.number().min(minimum, "itemCountInvalid").max(MAX_ITEM_QUANTITY, "itemCountInvalid"));
}

function allowEmptyText<Output>(schema: z.ZodType<Output, string | undefined>): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema);
}

export function createItemFormSchema({
  currency,
  locale,
  today,
  stored,
}: ItemFormContext): z.ZodType<ItemFormOutput, ItemFormValues> {
  const { title, description, animalId, hatchDate } = itemFieldsSchema.shape;
  return itemFieldsSchema
    .omit({ photos: true, sourceUrl: true })
    .extend({
      title: allowEmptyText(title),
      description: allowEmptyText(description),
      animalId: allowEmptyText(animalId),
      hatchDate: allowEmptyText(hatchDate.refine((date = "") => date <= today, "hatchDateInFuture")),
      priceMinor: allowEmptyText(createAmountSchema(currency, locale).default(0)),
      quantity: createCountSchema(stored?.status === "sold" ? 0 : 1).refine(
        (quantity) => quantity >= (stored?.reservedQuantity ?? 0),
        "quantityBelowReserved",
      ),
      groupSize: allowEmptyText(createCountSchema(1).optional()).transform((size) =>
        size === 1 ? undefined : size,
      ),
      privateNote: z.string().trim().max(MAX_PRIVATE_NOTE_LENGTH, "tooLong"),
    })
    .refine((item) => !item.listed || item.priceMinor !== 0, {
      path: ["priceMinor"],
      error: "listedWithoutPrice",
    });
}

/** Returns the editor's initial state for a stored item, or for a new one that has only a currency. */
export function toItemFormValues(
  item: Partial<ItemFields> & Pick<ItemFields, "currency">,
  privateNote: string,
  locale: string,
): ItemFormValues {
  return {
    species: item.species ?? "",
    morph: item.morph ?? "",
    title: item.title ?? "",
    description: item.description ?? "",
    animalId: item.animalId ?? "",
    sex: item.sex ?? "unknown",
    hatchDate: item.hatchDate ?? "",
    priceMinor: item.priceMinor ? formatAmountInput(item.priceMinor, item.currency, locale) : "",
    currency: item.currency,
    quantity: String(item.quantity ?? 1),
    groupSize: String(item.groupSize ?? ""),

    listed: item.listed ?? true,
    privateNote,
  };
}
