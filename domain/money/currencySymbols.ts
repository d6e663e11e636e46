import { CURRENCY_CODES } from "./currencies";

/** The currency codes that each symbol can stand for. Symbols are in upper case, without a full stop. */
const CODE_PATTERNS = new Map(
  Object.entries({
    $: /^(?!AED|BHD|DZD|IQD|JOD|KWD|LYD|MAD|RSD|TND|VND)..D$|ARS|BRL|CLP|COP|DOP|MXN|UYU/,
    US$: /USD/,
    A$: /AUD/,
    AU$: /AUD/,
    C$: /CAD/,
    CA$: /CAD/,
    HK$: /HKD/,
    MX$: /MXN/,
    NT$: /TWD/,
    NZ$: /NZD/,
    R$: /BRL/,
    S$: /SGD/,
    "€": /EUR/,
    EURO: /EUR/,
    EUROS: /EUR/,
    "£": /GBP|EGP|GIP/,
    "¥": /JPY|CNY/,
    円: /JPY/,
    元: /CNY|TWD/,
    RMB: /CNY/,
    "₩": /KRW/,
    "₹": /INR/,
    "₺": /TRY/,
    "₱": /PHP/,
    "₽": /RUB/,
    "₴": /UAH/,
    "₪": /ILS/,
    "₫": /VND/,
    "฿": /THB/,
    FR: /CHF/,
    FT: /HUF/,
    KČ: /CZK/,
    KR: /DKK|ISK|NOK|SEK/,
    LEI: /RON|MDL/,
    R: /ZAR/,
    RM: /MYR/,
    RP: /IDR/,
    ZŁ: /PLN/,
  }),
);

/** Returns the currencies that a typed symbol or code can mean. It is empty for any other text. */
export function getSymbolCurrencies(symbol: string): string[] {
  const key = symbol.toUpperCase().replace(/\.$/, "");
  return CURRENCY_CODES.filter((code) => code === key || CODE_PATTERNS.get(key)?.test(code));
}
