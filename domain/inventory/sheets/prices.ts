import { getCurrencyDigits, tryParseAmount } from "../../money";
import { getSymbolCurrencies } from "../../money/currencySymbols";
import type { ItemPrice } from "../priceChange";
import { findPriceWord } from "./cellWords";
import { findHeaderCurrencySymbol, type SheetOrigin } from "./columns";

export type PriceParser = (
  text: string,
  currencyText: string,
) => ItemPrice | "invalidPrice" | "unknownCurrency";

interface PriceContext {
  header: string;
  origin: SheetOrigin;
  currency: string;
  locale: string;
}

const SCIENTIFIC_NOTATION = /^\d+([.,]\d+)?e[+-]\d+$/i;
const LOCALES_BY_DECIMAL_MARK: Record<string, string> = { ".": "en", ",": "de" };

/** A sheet may come from another country than its reader, so `230,50` in one row settles `1.250` in the others. */
function findNumberLocale(texts: string[]): string | undefined {
  const marks = new Set(texts.flatMap((text) => /\d([.,])\d{1,2}\D*$/.exec(text)?.[1] ?? []));
  return marks.size === 1 ? LOCALES_BY_DECIMAL_MARK[[...marks][0]] : undefined;
}

/** Returns the one currency that `symbol` can mean, preferring `defaultCurrency` for a shared symbol like `$`. */
function resolveCurrency(symbol: string, defaultCurrency: string): string | undefined {
  const candidates = getSymbolCurrencies(symbol.normalize("NFKC"));
  if (candidates.includes(defaultCurrency)) return defaultCurrency;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Returns the parser for one price column, whose cells are `texts`. */
export function createPriceParser(texts: string[], context: PriceContext): PriceParser {
  const columnLocale = findNumberLocale(texts) ?? context.locale;
  const headerSymbol = findHeaderCurrencySymbol(context.header);
  const results = new Map<string, ReturnType<PriceParser>>();

  function parsePrice(text: string, currencyText: string): ReturnType<PriceParser> {
    const affix = text.normalize("NFKC").replace(/[\d\s.,'’-]/g, "");
    const cellSymbol = affix && getSymbolCurrencies(affix).length > 0 ? affix : undefined;
    const symbols = currencyText
      ? [currencyText]
      : [cellSymbol, headerSymbol].flatMap((symbol) => symbol ?? []);
    const [currency] =
      symbols.length > 0
        ? symbols.flatMap((symbol) => resolveCurrency(symbol, context.currency) ?? [])
        : [context.currency];
    if (!currency) return "unknownCurrency";
    if (findPriceWord(text)) return { priceMinor: 0, currency };
    // An export never groups thousands, so the mark in `1,250` KWD is the decimal mark in every locale.
    const exportedMark =
      context.origin === "hatchport" && getCurrencyDigits(currency) === 3 && /[.,]/.exec(text);
    const locale = exportedMark ? LOCALES_BY_DECIMAL_MARK[exportedMark[0]] : columnLocale;
    const priceMinor = SCIENTIFIC_NOTATION.test(text)
      ? tryParseAmount(String(Number(text.replace(",", "."))), currency, LOCALES_BY_DECIMAL_MARK["."])
      : tryParseAmount(text, currency, locale);
    return priceMinor === undefined ? "invalidPrice" : { priceMinor, currency };
  }

  return (text, currencyText) => {
    const key = `${text}\n${currencyText}`;
    const result = results.get(key) ?? parsePrice(text, currencyText);
    results.set(key, result);
    return result;
  };
}
