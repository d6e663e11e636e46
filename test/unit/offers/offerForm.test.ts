import { describe, expect, test } from "vitest";

import {
  createOfferFormSchema,
  type OfferFormValues,
  type OfferLineValues,
} from "@/hooks/offers/offerFormSchema";
import { createNewOfferValues } from "@/hooks/offers/offerFormValues";
import { changeLinesCurrency, getRunningTotal, repriceLines } from "@/hooks/offers/offerPricing";

import { buildItem } from "../../support/items";

const AUTHOR = { id: "author", country: "US", language: "en" } as const;

function buildLineValues(overrides: Partial<OfferLineValues> = {}): OfferLineValues {
  return { description: "Crested gecko", quantity: "2", unitPriceMinor: "230.00", ...overrides };
}

function parseOffer(terms: Partial<OfferFormValues["terms"]>, locale = "en") {
  const defaults = createNewOfferValues(AUTHOR, []).terms;
  return createOfferFormSchema("EUR", locale).safeParse({
    role: "buyer",
    currency: "EUR",
    terms: { ...defaults, lines: [buildLineValues()], ...terms },
  });
}

function getIssues(terms: Partial<OfferFormValues["terms"]>) {
  return parseOffer(terms).error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
}

function getPriceTexts(lines: OfferLineValues[]) {
  return lines.map((line) => line.unitPriceMinor);
}

describe("createNewOfferValues", () => {
  test.each([
    ["author", "seller"],
    ["other", "buyer"],
  ])("an item owned by %s makes the author the %s", (ownerId, expectedRole) => {
    expect(createNewOfferValues(AUTHOR, [buildItem(ownerId)]).role).toBe(expectedRole);
  });

  test("a marketplace listing sets the line and currency, but no role", () => {
    const listing = {
      source: "marketplace",
      title: "Enchi Fire",
      priceMinor: 42_500,
      currency: "CAD",
    } as const;
    expect(createNewOfferValues(AUTHOR, [], listing)).toMatchObject({
      role: undefined,
      currency: "CAD",
      terms: { lines: [{ description: "Enchi Fire", unitPriceMinor: "425.00" }] },
    });
  });

  test("an item in another currency or without a price gets no unit price", () => {
    const items = [
      buildItem("other"),
      buildItem("other", { currency: "JPY" }),
      buildItem("other", { priceMinor: 0 }),
    ];
    expect(getPriceTexts(createNewOfferValues(AUTHOR, items).terms.lines)).toEqual(["250.00", "", ""]);
  });
});

describe("createOfferFormSchema", () => {
  test("reads German amounts and full-width digits", () => {
    const lines = [buildLineValues({ quantity: "３", unitPriceMinor: "1.250,50" })];
    expect(parseOffer({ lines }, "de").data?.terms.lines).toEqual([
      { description: "Crested gecko", quantity: 3, unitPriceMinor: 125_050 },
    ]);
  });

  test.each(["", "0", "-1", "1.5", "1e3", "100001"])("refuses quantity=%j at its field", (quantity) => {
    expect(getIssues({ lines: [buildLineValues({ quantity })] })).toEqual([
      "terms.lines.0.quantity: lineQuantity",
    ]);
  });

  test("refuses an offer of only cost lines", () => {
    expect(getIssues({ lines: [buildLineValues({ isCost: true })] })).toEqual(["terms.lines: offerEmpty"]);
  });

  test("refuses a deposit of the whole total at its field", () => {
    const deposit = { isEnabled: true, amountMinor: "460", balanceDueOn: "2099-03-01" };
    expect(getIssues({ deposit })).toEqual(["terms.deposit.amountMinor: depositTooLarge"]);
  });

  test("omits a deposit that is switched off, whatever its fields hold", () => {
    const { data } = parseOffer({ deposit: { isEnabled: false, amountMinor: "abc", balanceDueOn: "" } });
    expect(Object.keys(data!.terms)).toEqual(["lines", "shippingTerms", "note"]);
  });
});

describe("pricing", () => {
  test("the running total skips a line that cannot be parsed yet", () => {
    expect(
      getRunningTotal([buildLineValues(), buildLineValues({ unitPriceMinor: "12x" })], "EUR", "en"),
    ).toBe(46_000);
  });

  test("a change of currency empties asking prices and keeps typed prices", () => {
    const [itemLine] = createNewOfferValues(AUTHOR, [buildItem("other")]).terms.lines;
    const lines = [itemLine, { ...itemLine, unitPriceMinor: "40000" }];
    expect(getPriceTexts(changeLinesCurrency(lines, "EUR", "JPY", "en"))).toEqual(["", "40000"]);
  });

  test("a discount changes neither cost lines nor missing prices", () => {
    const lines = [
      buildLineValues(),
      buildLineValues({ isCost: true }),
      buildLineValues({ unitPriceMinor: "" }),
    ];
    const repricedLines = repriceLines(lines, { discountBasisPoints: 1000 }, "EUR", "en");
    expect(getPriceTexts(repricedLines)).toEqual(["207.00", "230.00", ""]);
  });

  test("one price fills in missing prices", () => {
    const lines = [buildLineValues(), buildLineValues({ unitPriceMinor: "" })];
    expect(getPriceTexts(repriceLines(lines, { unitPriceMinor: 9_950 }, "EUR", "de"))).toEqual([
      "99,50",
      "99,50",
    ]);
  });
});
