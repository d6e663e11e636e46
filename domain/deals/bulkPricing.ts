import { AppError } from "../common";
import { tryParseAmount } from "../money";
import type { DealLine } from "./offer";

const BASIS_POINTS_PER_UNIT = 10_000;
/** A percentage has the two decimals of this currency, so its minor units are basis points. */
const TWO_DECIMAL_CURRENCY = "EUR";

type PricedLine = Pick<DealLine, "unitPriceMinor" | "isCost">;

/** Reads a typed percentage such as `12,5 %` as basis points. It must be above 0 and below 100. */
export function parseDiscount(text: string, locale: string): number {
  const basisPoints = tryParseAmount(text.replace(/[%％]/, ""), TWO_DECIMAL_CURRENCY, locale);
  const hasCurrencySymbol = /[€a-z]/i.test(text);
  if (!basisPoints || basisPoints >= BASIS_POINTS_PER_UNIT || hasCurrencySymbol) {
    throw new AppError("discountInvalid", `Discount "${text}" is not a percentage between 0 and 100`);
  }
  return basisPoints;
}

/** Rounds half up to a whole minor unit. The product can exceed 2^53, so it is computed as a BigInt. */
export function getDiscountedPrice(priceMinor: number, basisPoints: number): number {
  const scaled = BigInt(priceMinor) * BigInt(BASIS_POINTS_PER_UNIT - basisPoints);
  return Number((scaled + BigInt(BASIS_POINTS_PER_UNIT / 2)) / BigInt(BASIS_POINTS_PER_UNIT));
}

/** Gives every line but the cost lines the same unit price. */
export function applyBulkPrice<Line extends PricedLine>(lines: Line[], unitPriceMinor: number): Line[] {
  return lines.map((line) => (line.isCost ? line : { ...line, unitPriceMinor }));
}

/** Discounts each unit price but those of cost lines, so that the total stays the exact sum of its lines. */
export function applyBulkDiscount<Line extends PricedLine>(lines: Line[], basisPoints: number): Line[] {
  return lines.map((line) =>
    line.isCost ? line : { ...line, unitPriceMinor: getDiscountedPrice(line.unitPriceMinor, basisPoints) },
  );
}
