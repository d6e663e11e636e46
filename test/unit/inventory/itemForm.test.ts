import {
  createItemFormSchema,
  getRepricedFields,
  parsePriceChange,
  toItemFormValues,
  type ItemFormValues,
} from "@hatchport/domain";
import { afterEach, expect, test, vi } from "vitest";

import { formatCalendarDate } from "@/utils/dateFormat";

import { buildItem } from "../../support/items";

function parseForm(changes: Partial<ItemFormValues>, stored = buildItem("owner")) {
  const schema = createItemFormSchema({ currency: "EUR", locale: "de", today: "2026-10-01", stored });
  return schema.safeParse({ ...toItemFormValues(stored, "", "de"), ...changes });
}

afterEach(() => vi.unstubAllEnvs());

test.each(["America/Los_Angeles", "Asia/Tokyo"])(
  "a hatch date saved twice in %s is unchanged",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);
    const firstSave = parseForm({ hatchDate: "2026-03-01" }).data;
    const secondSave = parseForm({}, buildItem("owner", firstSave)).data;
    expect(formatCalendarDate(secondSave!.hatchDate!, "en")).toBe("Mar 1, 2026");
  },
);

test("typed text becomes numbers, and empty optional fields become undefined", () => {
  expect(parseForm({ priceMinor: "1.250,50", quantity: "１２", title: " " }).data).toMatchObject({
    priceMinor: 125_050,
    quantity: 12,
    title: undefined,
    hatchDate: undefined,
    groupSize: undefined,
  });
});

test("an unlisted item needs no price", () => {
  expect(parseForm({ priceMinor: "", listed: false }).data?.priceMinor).toBe(0);
});

test.each([
  ["species", " ", "required"],
  ["priceMinor", "", "listedWithoutPrice"],
  ["priceMinor", "abc", "amountInvalid"],
  ["quantity", "0", "itemCountInvalid"],
  ["quantity", "1.5", "itemCountInvalid"],
  ["hatchDate", "2026-02-30", "invalidDate"],
  ["hatchDate", "2026-11", "hatchDateInFuture"],
])("%s %j is refused with %s", (field, text, message) => {
  expect(parseForm({ [field]: text }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test("the quantity cannot go below the reserved count", () => {
  const stored = buildItem("owner", { quantity: 10, reservedQuantity: 2 });
  expect(parseForm({ quantity: "1" }, stored).error?.issues).toMatchObject([
    { message: "quantityBelowReserved" },
  ]);
});

test("a discount never removes a price", () => {
  expect(
    getRepricedFields({ priceMinor: 1, currency: "JPY" }, { discountBasisPoints: 9000 }).priceMinor,
  ).toBe(1);
});

test("a bulk price of 0 is refused", () => {
  expect(parsePriceChange({ mode: "price", text: "0", currency: "EUR" }, "en")).toMatchObject({
    code: "itemPriceZero",
  });
});
