import {
  AppError,
  applyBulkDiscount,
  applyBulkPrice,
  formatAmountInput,
  getLinesTotal,
  parseAmount,
  parseDiscount,
  tryParseAmount,
  type DealLine,
} from "@hatchport/domain";

import { parseLineQuantity, type OfferLineValues } from "./offerFormSchema";

export type BulkPricingMode = "discount" | "price";
export type BulkPricing = { unitPriceMinor: number } | { discountBasisPoints: number };

/** A quantity or price that cannot be parsed yet counts as 0. */
function parseDraftLines(lines: OfferLineValues[], currency: string, locale: string): DealLine[] {
  return lines.map((line) => ({
    ...line,
    quantity: parseLineQuantity(line.quantity),
    unitPriceMinor: tryParseAmount(line.unitPriceMinor, currency, locale) ?? 0,
  }));
}

export function getRunningTotal(lines: OfferLineValues[], currency: string, locale: string): number {
  return getLinesTotal(parseDraftLines(lines, currency, locale));
}

/** Returns an empty text for a price in another currency, because amounts are never converted. */
export function getListPriceText(
  listPrice: OfferLineValues["listPrice"],
  currency: string,
  locale: string,
): string {
  return listPrice?.currency === currency ? formatAmountInput(listPrice.amountMinor, currency, locale) : "";
}

/** Keeps the prices that the user typed, and replaces those that were filled in from an asking price. */
export function changeLinesCurrency(
  lines: OfferLineValues[],
  previousCurrency: string,
  nextCurrency: string,
  locale: string,
): OfferLineValues[] {
  return lines.map((line) =>
    line.unitPriceMinor === getListPriceText(line.listPrice, previousCurrency, locale)
      ? { ...line, unitPriceMinor: getListPriceText(line.listPrice, nextCurrency, locale) }
      : line,
  );
}

/** Returns the error, rather than throwing it, because it runs on every keystroke. */
export function parseBulkPricing(
  mode: BulkPricingMode,
  text: string,
  currency: string,
  locale: string,
): BulkPricing | AppError {
  try {
    if (mode === "discount") return { discountBasisPoints: parseDiscount(text, locale) };
    return { unitPriceMinor: parseAmount(text, currency, locale) };
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}

/** A line whose amount does not change keeps its text, so a discount never turns a missing price into 0. */
export function repriceLines(
  lines: OfferLineValues[],
  pricing: BulkPricing,
  currency: string,
  locale: string,
): OfferLineValues[] {
  const parsedLines = parseDraftLines(lines, currency, locale);
  const repricedLines =
    "unitPriceMinor" in pricing
      ? applyBulkPrice(parsedLines, pricing.unitPriceMinor)
      : applyBulkDiscount(parsedLines, pricing.discountBasisPoints);
  return repricedLines.map(({ unitPriceMinor }, index) =>
    unitPriceMinor === parsedLines[index].unitPriceMinor
      ? lines[index]
      : { ...lines[index], unitPriceMinor: formatAmountInput(unitPriceMinor, currency, locale) },
  );
}
