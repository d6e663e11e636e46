import { AppError } from "../common";
import { getDiscountedPrice, parseDiscount } from "../deals/bulkPricing";
import { parseAmount } from "../money";
import type { ItemFields } from "./item";

export type ItemPrice = Pick<ItemFields, "priceMinor" | "currency">;

/** One price for every item, or one discount on each item's own price. */
export type PriceChange = ItemPrice | { discountBasisPoints: number };

/** A discount never rounds a price down to 0, which would mean that the item has none. */
export function getRepricedFields({ priceMinor, currency }: ItemPrice, change: PriceChange): ItemPrice {
  if ("priceMinor" in change) return change;
  const minimum = Math.min(priceMinor, 1);
  return { priceMinor: Math.max(minimum, getDiscountedPrice(priceMinor, change.discountBasisPoints)), currency };
}

export interface PriceChangeInput {
  mode: "price" | "discount";
  /** The typed amount or percentage. */
  text: string;
  currency: string;
}

/** Returns the change that the user typed, or the error that says why it is invalid. */
export function parsePriceChange({ mode, text, currency }: PriceChangeInput, locale: string): PriceChange | AppError {
  try {
    if (mode === "discount") return { discountBasisPoints: parseDiscount(text, locale) };
    const priceMinor = parseAmount(text, currency, locale);
    return priceMinor > 0 ? { priceMinor, currency } : new AppError("itemPriceZero", "priceMinor must be above 0");
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}
