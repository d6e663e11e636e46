import * as z from "zod";

import { AppError } from "../common";
import { getCurrencyDigits, MAX_AMOUNT_MINOR } from "./currencies";
import { getSymbolCurrencies } from "./currencySymbols";
import { getDecimalMark } from "./formatMoney";

const MAX_TEXT_LENGTH = 64;
/** An optional currency symbol, the number, and another optional symbol. */
const AMOUNT_PATTERN = /^([a-z]+\.(?= )|(?:fr|kr)\.|[^\d.,' ]*) ?([\d.,' ]*[\d.,]) ?([^\d.,' ]*\.?)$/i;
/** Groups of three, or India's groups of two before the last three, all with the same separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Maps what Japanese, Chinese, Arabic and Swiss keyboards produce to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[\uff01-\uffe6]/g, (character) => character.normalize("NFKC"))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/[。٫]/g, ".")
    .replace(/、/g, ",")
    .replace(/[’‘ʼ´`٬]/g, "'")
    .replace(/[−–—]/g, "-")
    .replace(/\s+/g, " ")
    .replace(/(\d)[.,]-{1,2}(?!\d)/, "$1") // `250,-` means 250 and no cents.
    .trim();
}

function assertSymbolMatches(symbol: string, currency: string): void {
  if (symbol === "") return;
  const currencies = getSymbolCurrencies(symbol);
  if (currencies.length === 0) throw new AppError("amountInvalid", `"${symbol}" is not part of a number`);
  if (!currencies.includes(currency)) {
    throw new AppError("amountOtherCurrency", `Symbol "${symbol}" does not match currency=${currency}`);
  }
}

/** Returns the integer part, with its separators, and the decimals. */
function splitAtDecimalMark(number: string, locale: string): [string, string] {
  const match = /^(.*)([.,])(\d*)$/.exec(number);
  if (!match) return [number, ""];
  const [, integer, mark, decimals] = match;
  const isRepeatedMark = integer.includes(mark);
  const isAmbiguous = /^\d+$/.test(integer) && GROUPED_INTEGER.test(number);
  const isGroupSeparator = isRepeatedMark || (isAmbiguous && mark !== getDecimalMark(locale));
  return isGroupSeparator ? [number, ""] : [integer, decimals];
}

/** Reads a typed amount as minor units of `currency`. It never rounds: it throws an `AppError` instead. */
export function parseAmount(text: string, currency: string, locale: string): number {
  const normalized = normalizeCharacters(text);
  if (normalized === "") throw new AppError("required", "The amount is empty");
  if (normalized.length > MAX_TEXT_LENGTH) {
    throw new AppError("amountInvalid", `The amount is longer than ${MAX_TEXT_LENGTH} characters`);
  }
  if (/^\D*-\D*\d/.test(normalized)) throw new AppError("amountNegative", `Amount "${text}" is negative`);

  const [, prefix, number = "", suffix] = AMOUNT_PATTERN.exec(normalized) ?? [];
  if (!/\d/.test(number)) throw new AppError("amountInvalid", `Amount "${text}" is not a number`);
  assertSymbolMatches(prefix, currency);
  assertSymbolMatches(suffix, currency);

  const [integer, decimals] = splitAtDecimalMark(number, locale);
  if (!/^\d*$/.test(integer) && !GROUPED_INTEGER.test(integer)) {
    throw new AppError("amountInvalid", `Amount "${text}" has a misplaced group separator`);
  }
  const digitCount = getCurrencyDigits(currency);
  // Surplus zeros change nothing, unless they complete three digits that may have been meant as thousands.
  if (decimals.length > digitCount && (decimals.length === 3 || Number(decimals.slice(digitCount)) > 0)) {
    throw new AppError(
      digitCount === 0 ? "amountNoDecimals" : "amountTooManyDecimals",
      `Amount "${text}" has too many decimals: ${currency} has ${digitCount}`,
    );
  }
  const amountMinor = Number(
    integer.replace(/\D/g, "") + decimals.slice(0, digitCount).padEnd(digitCount, "0"),
  );
  if (amountMinor > MAX_AMOUNT_MINOR) throw new AppError("amountTooLarge", `Amount "${text}" is too large`);
  return amountMinor;
}

/** Returns a form schema from typed text to minor units, whose issue message is the error code. */
export function createAmountSchema(currency: string, locale: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    try {
      return parseAmount(text, currency, locale);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      context.addIssue({ code: "custom", message: error.code });
      return z.NEVER;
    }
  });
}

/** Returns undefined for text that `parseAmount` refuses, as while the user is still typing. */
export function tryParseAmount(text: string, currency: string, locale: string): number | undefined {
  try {
    return parseAmount(text, currency, locale);
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}
