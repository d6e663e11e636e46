import { data as isoCurrencies } from "currency-codes";
import * as z from "zod";

/** The largest price or total. Sums of thousands of such amounts are still exact integers. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;

/** ISO 4217 entries that nobody pays in: funds, metals, accounting units and test codes. */
const NON_TENDER_CODE = /^(BOV|CHE|CHW|CLF|COU|CUC|MXV|USN|UYI|UYW|VED|X(?!AF|CD|OF|PF)..)$/;

const CURRENCIES = new Map(
  isoCurrencies.filter(({ code }) => !NON_TENDER_CODE.test(code)).map((record) => [record.code, record]),
);

export const CURRENCY_CODES: string[] = [...CURRENCIES.keys()];
export const currencySchema = z.enum(CURRENCY_CODES, "required");
export const amountMinorSchema = z.int().min(0, "amountNegative").max(MAX_AMOUNT_MINOR, "amountTooLarge");

/** Countries whose currency code does not start with their own country code. */
const COUNTRIES_BY_SHARED_CURRENCY = {
  EUR: "AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT",
  AUD: "CC CX KI NF NR TV",
  CHF: "LI",
  DKK: "FO GL",
  GBP: "GG IM JE",
  NZD: "CK NU PN TK",
  USD: "SV",
  XAF: "CF CG CM GA GQ TD",
  XCD: "AG AI DM GD KN LC MS VC",
  XOF: "BF BJ CI GW ML NE SN TG",
  XPF: "NC PF WF",
};

/** Returns the currency that forms suggest to a trader in `countryCode`. */
export function getDefaultCurrency(countryCode: string): string {
  const shared = Object.entries(COUNTRIES_BY_SHARED_CURRENCY).find(([, countries]) =>
    countries.split(" ").includes(countryCode),
  );
  return shared?.[0] ?? CURRENCY_CODES.find((code) => code.slice(0, 2) === countryCode) ?? "USD";
}

/** Returns how many decimals `currency` has: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  return CURRENCIES.get(currency)?.digits ?? 2;
}

/** Returns the English ISO 4217 name. */
export function getCurrencyName(currency: string): string {
  return CURRENCIES.get(currency)?.currency ?? currency;
}
