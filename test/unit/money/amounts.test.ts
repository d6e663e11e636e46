import {
  COUNTRY_CODES,
  createAmountSchema,
  CURRENCY_CODES,
  formatAmountInput,
  formatMoney,
  getDefaultCurrency,
  LANGUAGE_CODES,
  MAX_AMOUNT_MINOR,
  parseAmount,
} from "@hatchport/domain";
import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

describe("parseAmount", () => {
  test.each([
    ["1.250,50", "EUR", "de", 125050],
    ["1.250,50", "EUR", "en", 125050],
    ["1,250.50", "EUR", "de", 125050],
    ["230,5", "EUR", "en", 23050],
    ["230.5", "EUR", "de", 23050],
    ["25000", "JPY", "ja", 25000],
    ["25000.00", "JPY", "en", 25000],
    ["1.234", "KWD", "en", 1234],
    ["1.234", "KWD", "de", 1234000],
    ["0.250", "KWD", "de", 250],
    ["1.250", "EUR", "de", 125000],
    ["1,250", "EUR", "en", 125000],
    ["1,250", "MXN", "es-MX", 125000],
    ["1.250.000", "EUR", "en", 125000000],
    ["1,25,000", "INR", "en", 12500000],
    ["1 250,50", "EUR", "pl", 125050],
    ["1\u202f250,50\u00a0€", "EUR", "fr", 125050],
    ["1'250.50", "CHF", "de", 125050],
    ["Fr. 1’250.–", "CHF", "de", 125000],
    ["250,- €", "EUR", "de", 25000],
    ["２５，０００円", "JPY", "ja", 25000],
    ["￥２５、０００", "JPY", "ja", 25000],
    ["２３０。５", "CNY", "zh-Hans", 23050],
    ["١٢٫٥", "KWD", "en", 12500],
    ["$1,250.50", "USD", "en", 125050],
    ["R$ 99,90", "BRL", "pt", 9990],
    ["450 zł", "PLN", "pl", 45000],
    ["450 kr.", "DKK", "en", 45000],
    [" 460.00 eur ", "EUR", "en", 46000],
    [",5", "EUR", "de", 50],
    ["12.", "EUR", "en", 1200],
    ["0", "EUR", "en", 0],
    ["19.99", "EUR", "en", 1999],
  ])("reads %j in %s for %s as %i", (text, currency, locale, expected) => {
    expect(parseAmount(text, currency, locale)).toBe(expected);
  });

  test.each([
    ["1.250", "EUR", "en", "amountTooManyDecimals"],
    ["1,250", "EUR", "de", "amountTooManyDecimals"],
    ["0.250", "EUR", "de", "amountTooManyDecimals"],
    ["12.3456", "EUR", "en", "amountTooManyDecimals"],
    ["250.5", "JPY", "ja", "amountNoDecimals"],
    ["-5", "EUR", "en", "amountNegative"],
    ["€ −5", "EUR", "en", "amountNegative"],
    ["abc", "EUR", "en", "amountInvalid"],
    [".", "EUR", "en", "amountInvalid"],
    ["1e3", "EUR", "en", "amountInvalid"],
    ["5k", "EUR", "en", "amountInvalid"],
    ["5²", "EUR", "en", "amountInvalid"],
    ["(5)", "EUR", "en", "amountInvalid"],
    ["2万", "JPY", "ja", "amountInvalid"],
    ["12 50", "EUR", "fr", "amountInvalid"],
    ["1.2.3", "EUR", "en", "amountInvalid"],
    ["12,34.56", "EUR", "en", "amountInvalid"],
    ["200-250", "EUR", "en", "amountInvalid"],
    ["$250", "EUR", "en", "amountOtherCurrency"],
    ["250 USD", "EUR", "en", "amountOtherCurrency"],
    ["99999999999999999999", "EUR", "en", "amountTooLarge"],
    ["  ", "EUR", "en", "required"],
  ])("refuses %j in %s for %s with %s", (text, currency, locale, code) => {
    expect(() => parseAmount(text, currency, locale)).toThrow(expect.objectContaining({ code }));
  });

  test.each([formatMoney, formatAmountInput])("reads back what $name writes", (formatAmount) => {
    const property = fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom("EUR", "JPY", "KWD"),
      fc.constantFrom(...LANGUAGE_CODES, "de-CH", "en-IN"),
      (amountMinor, currency, locale) => {
        expect(parseAmount(formatAmount(amountMinor, currency, locale), currency, locale)).toBe(amountMinor);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 2000 });
  });

  test("the form schema reports the cause as its issue message", () => {
    const result = createAmountSchema("EUR", "en").safeParse("1.250");
    expect(result.error?.issues[0].message).toBe("amountTooManyDecimals");
  });
});

describe("formatMoney", () => {
  afterEach(() => vi.unstubAllGlobals());

  test.each([
    [46000, "EUR", "en", "460.00 EUR"],
    [125050, "EUR", "de", "1.250,50 EUR"],
    [25000, "JPY", "ja", "25,000 JPY"],
    [1234, "KWD", "en", "1.234 KWD"],
  ])("shows %i %s for %s as %j", (amountMinor, currency, locale, expected) => {
    expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
  });

  test("amounts and countries show on an engine without formatToParts or DisplayNames", async () => {
    class LimitedNumberFormat extends Intl.NumberFormat {}
    Object.assign(LimitedNumberFormat.prototype, { formatToParts: undefined });
    vi.stubGlobal("Intl", { NumberFormat: LimitedNumberFormat });
    vi.resetModules();
    const domain = await import("@hatchport/domain");

    expect(domain.formatMoney(domain.parseAmount("1.250", "EUR", "de"), "EUR", "de")).toBe("1.250,00 EUR");
    expect(domain.getCountryName("DE", "de")).toBe("Deutschland");
  });
});

describe("getDefaultCurrency", () => {
  test.each(Object.entries({ DE: "EUR", US: "USD", JP: "JPY", CH: "CHF", LI: "CHF", PL: "PLN", EC: "USD" }))(
    "suggests for %s the currency %s",
    (countryCode, expected) => expect(getDefaultCurrency(countryCode)).toBe(expected),
  );

  test("suggests a supported currency for every country", () => {
    expect(CURRENCY_CODES).toEqual(expect.arrayContaining(COUNTRY_CODES.map(getDefaultCurrency)));
  });
});
