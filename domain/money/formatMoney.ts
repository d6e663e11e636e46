import { getCurrencyDigits } from "./currencies";

/** Constructing a formatter is slow on Hermes, so each is built once. */
const formatters = new Map<string, Intl.NumberFormat>();

function formatDecimal(value: number, digitCount: number, locale: string, useGrouping: boolean): string {
  const key = `${locale} ${digitCount} ${useGrouping}`;
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount, useGrouping };
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, options);
  formatters.set(key, formatter);
  return formatter.format(value);
}

export function getDecimalMark(locale: string): "." | "," {
  return formatDecimal(0.5, 1, locale, false).includes(",") ? "," : ".";
}

/** Formats minor units as `1,250.50 EUR`. It shows the code, because `$` and `¥` are ambiguous across borders. */
export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  const digitCount = getCurrencyDigits(currency);
  return `${formatDecimal(amountMinor / 10 ** digitCount, digitCount, locale, true)} ${currency}`;
}

/** Formats minor units as the text of an input, which `parseAmount` reads back unchanged. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  const digitCount = getCurrencyDigits(currency);
  return formatDecimal(amountMinor / 10 ** digitCount, digitCount, locale, false);
}
