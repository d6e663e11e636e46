import {
  applyBulkDiscount,
  applyBulkPrice,
  diffOffers,
  getDiscountedPrice,
  getPaperStatus,
  getTrackingUrl,
  offerTermsSchema,
  parseDiscount,
  shipmentFieldsSchema,
  type OfferTerms,
  type Paper,
} from "@hatchport/domain";
import { describe, expect, test } from "vitest";

import { buildLine, buildShipment, buildTerms } from "../../support/dealCommands";

const COST_LINE = buildLine({ description: "Shipping", quantity: 1, unitPriceMinor: 5000, isCost: true });

describe("bulk pricing", () => {
  test("one price leaves cost lines unchanged", () => {
    expect(applyBulkPrice([buildLine(), COST_LINE], 100)).toEqual([
      buildLine({ unitPriceMinor: 100 }),
      COST_LINE,
    ]);
  });

  test("one discount leaves cost lines unchanged", () => {
    const lines = applyBulkDiscount([buildLine(), COST_LINE], parseDiscount("12,5 %", "de"));
    expect(lines).toEqual([buildLine({ unitPriceMinor: 20_125 }), COST_LINE]);
  });

  test.each([
    [1005, 1000, 905],
    [45, 3000, 32],
    [999_999_995_001, 1, 999_899_995_001],
  ])("%i less %i basis points is %i", (priceMinor, basisPoints, expected) => {
    expect(getDiscountedPrice(priceMinor, basisPoints)).toBe(expected);
  });

  test.each(["0", "100", "-5", "10 €", ""])("the discount %j is refused", (text) => {
    expect(() => parseDiscount(text, "en")).toThrow(expect.objectContaining({ code: "discountInvalid" }));
  });
});

describe("diffOffers", () => {
  const [first, second] = ["first", "second"].map((itemId) => buildLine({ itemId }));

  test("reports added, removed and changed lines", () => {
    const repriced = { ...first, unitPriceMinor: 20_000 };
    expect(
      diffOffers(buildTerms({ lines: [first, second] }), buildTerms({ lines: [COST_LINE, repriced] })),
    ).toEqual({
      addedLines: [COST_LINE],
      removedLines: [second],
      changedLines: [{ previous: first, next: repriced }],
      totalChangeMinor: -47_000,
      hasShippingTermsChanged: false,
      hasDepositChanged: false,
    });
  });

  test("reordering lines with one description changes nothing", () => {
    const lines = [buildLine(), buildLine({ unitPriceMinor: 1 })];
    const diff = diffOffers(buildTerms({ lines }), buildTerms({ lines: lines.toReversed() }));
    expect(diff).toMatchObject({ addedLines: [], removedLines: [], changedLines: [] });
  });
});

test.each<[string, Partial<OfferTerms>]>([
  ["offerEmpty", { lines: [COST_LINE] }],
  ["offerTotalZero", { lines: [buildLine({ unitPriceMinor: 0 })] }],
  ["lineQuantity", { lines: [buildLine({ quantity: 0 })] }],
  ["amountTooLarge", { lines: [buildLine({ quantity: 100_000, unitPriceMinor: 999_999_999_999 })] }],
  ["depositTooLarge", { deposit: { amountMinor: 46_000, balanceDueOn: "2026-04-01" } }],
])("the offer schema reports %s", (code, terms) => {
  expect(offerTermsSchema.safeParse(buildTerms(terms)).error?.issues[0].message).toBe(code);
});

test("only a shipment by carrier needs a tracking number", () => {
  expect(shipmentFieldsSchema.safeParse(buildShipment({ tracking: "" })).error?.issues[0].path).toEqual([
    "tracking",
  ]);
  expect(shipmentFieldsSchema.parse(buildShipment({ method: "inPerson" }))).toMatchObject({
    carrier: "",
    tracking: "",
  });
});

test.each([
  ["Fed Ex Priority", "7712 3456", "https://www.fedex.com/fedextrack/?trknbr=77123456"],
  ["ups", "1Z&x=#", "https://www.ups.com/track?tracknum=1Z%26x%3D%23"],
  ["Reptile Pickups", "123", undefined],
])("the tracking page of %s %s is %s", (carrier, tracking, expected) => {
  expect(getTrackingUrl({ carrier, tracking })).toBe(expected);
});

test.each<[Partial<Paper>, string]>([
  [{}, "open"],
  [{ number: "E-1", expiresOn: "2026-03-01" }, "provided"],
  [{ number: "E-1", expiresOn: "2026-02-28" }, "expired"],
])("on 2026-03-01 a paper with %j is %s", (fields, expected) => {
  const paper: Paper = {
    id: "1",
    revision: 1,
    kind: "exportPermit",
    title: "",
    provider: "seller",
    number: "",
    ...fields,
  };
  expect(getPaperStatus(paper, "2026-03-01")).toBe(expected);
});
