import {
  itemFieldsSchema,
  parseInventorySheet,
  readInventorySheet,
  type SheetOptions,
} from "@hatchport/domain";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";

const OPTIONS = { currency: "EUR", locale: "en" };

function readColumn(header: string, cells: string[], options: Partial<SheetOptions> = {}) {
  const text = Papa.unparse([["Species", header], ...cells.map((cell) => ["Boa", cell])]);
  return readInventorySheet(text, { ...OPTIONS, ...options });
}

describe("dates", () => {
  test.each([
    ["2025", "2025"],
    ["2025-03", "2025-03"],
    ["3/2025", "2025-03"],
    ["Mar-25", "2025-03"],
    ["Mrz 25", "2025-03"],
    ["2025/3/4", "2025-03-04"],
    ["2025年3月4日", "2025-03-04"],
    ["2025-03-04T23:30:00-08:00", "2025-03-04"],
    ["March 4, 2025", "2025-03-04"],
    ["4. März 2025", "2025-03-04"],
    ["4 marca 2025", "2025-03-04"],
    ["45720", "2025-03-04"],
    ["25/3/25", "2025-03-25"],
    ["3/25/2025 0:00", "2025-03-25"],
    ["4/4/2025", "2025-04-04"],
  ])("%s is %s", (text, hatchDate) => {
    expect(readColumn("Hatched", [text])).toMatchObject({ items: [{ hatchDate }], problems: [] });
  });

  test.each(["2025-02-30", "spring", "13/13/2025"])("%s is reported as invalid", (value) => {
    expect(readColumn("Hatched", [value]).problems).toMatchObject([{ code: "invalidDate", value }]);
  });

  test("an ambiguous date is reported and not guessed", () => {
    const { items, problems } = readColumn("Hatched", ["03/04/2025"]);
    expect(items[0].hatchDate).toBeUndefined();
    expect(problems).toMatchObject([{ code: "ambiguousDate", rowNumber: 2, value: "03/04/2025" }]);
  });

  test("the date question offers both readings", () => {
    expect(parseInventorySheet("Species,Hatched\nBoa,03/04/2025", OPTIONS).dateQuestion?.readings).toEqual([
      { order: "dayFirst", date: "2025-04-03" },
      { order: "monthFirst", date: "2025-03-04" },
    ]);
  });

  test("dateOrder settles an ambiguous date", () => {
    expect(readColumn("Hatched", ["03/04/2025"], { dateOrder: "monthFirst" }).items[0].hatchDate).toBe(
      "2025-03-04",
    );
  });

  test("another date in the column settles an ambiguous date", () => {
    expect(readColumn("Hatched", ["03/04/2025", "25/04/2025"]).items[0].hatchDate).toBe("2025-04-03");
  });

  test("a column in both orders settles nothing", () => {
    const { problems } = readColumn("Hatched", ["03/04/2025", "25/04/2025", "04/25/2025"]);
    expect(problems).toMatchObject([{ code: "ambiguousDate", rowNumber: 2 }]);
  });

  test("a German date with dots is day first", () => {
    expect(readColumn("Hatched", ["03.04.2025"], { locale: "de" }).items[0].hatchDate).toBe("2025-04-03");
  });
});

describe("prices", () => {
  test.each([
    ["Price", "1.250,50 €", 125_050, "EUR"],
    ["Price", "4.2E+02", 42_000, "EUR"],
    ["Price", "USD 250", 25_000, "USD"],
    ["Price", "25000円", 25_000, "JPY"],
    ["Price (GBP)", "£250", 25_000, "GBP"],
    ["Price USD", "250", 25_000, "USD"],
  ])("%s %s is %i minor units of %s", (header, text, priceMinor, currency) => {
    expect(readColumn(header, [text]).items).toMatchObject([{ priceMinor, currency }]);
  });

  test("the decimal mark of the column wins over that of the locale", () => {
    expect(readColumn("Price", ["1.250", "230,50"]).items[0].priceMinor).toBe(125_000);
  });

  test.each([
    ["1.250", "invalidPrice"],
    ["-5", "invalidPrice"],
    ["200-300", "invalidPrice"],
    ["$250", "unknownCurrency"],
  ])("%s is reported as %s and leaves the item unlisted", (text, code) => {
    expect(readColumn("Price", [text])).toMatchObject({
      items: [{ priceMinor: 0, listed: false }],
      problems: [{ code }],
    });
  });
});

test.each([
  ["", 1],
  ["12", 12],
  ["3.00", 3],
  ["1.2", 3],
  ["2.3.1", 6],
  ["1,000", 1000],
])("the quantity %j is %i", (text, quantity) => {
  expect(readColumn("Quantity", [text]).items).toMatchObject([{ quantity }]);
});

test.each(["-1", "a few", "02.03.2001"])("the quantity %j skips its row", (text) => {
  expect(readColumn("Quantity", [text])).toMatchObject({
    items: [],
    problems: [{ code: "invalidQuantity" }],
  });
});

test.each([
  ["1.0", "male"],
  ["0,1", "female"],
  ["1.1", "unknown"],
  ["0.0.1", "unknown"],
  ["♀", "female"],
  ["N/A", "unknown"],
])("the sex %j is %s", (text, sex) => {
  expect(readColumn("Sex", [text])).toMatchObject({ items: [{ sex }], problems: [] });
});

test("an unknown status leaves the item unlisted", () => {
  expect(readInventorySheet("Species,Price,Status\nBoa,400,quarantine", OPTIONS)).toMatchObject({
    items: [{ listed: false }],
    problems: [{ code: "unknownStatus" }],
  });
});

test("a comma inside a photo link does not split it", () => {
  const photos = ["https://photos.test/w_300,h_200/a.jpg", "https://photos.test/b.jpg"];
  expect(readColumn("Photos", [photos.join(", ")]).items).toMatchObject([{ photos }]);
});

test("photos beyond the eighth are reported", () => {
  const photos = Array.from({ length: 9 }, (_, index) => `https://photos.test/${index}.jpg`);
  expect(readColumn("Photos", [photos.join(" ")])).toMatchObject({
    items: [{ photos: photos.slice(0, 8) }],
    problems: [{ code: "tooManyPhotos" }],
  });
});

test("any cell gives a valid item or a problem", () => {
  const headers = fc.constantFrom("Price", "Quantity", "Hatched", "Sex", "Photos", "Status", "Group size");
  const cells = fc.oneof(fc.string(), fc.stringMatching(/^[\d./, e+-]{1,10}$/));
  fc.assert(
    fc.property(headers, cells, (header, cell) => {
      const { items, problems } = readColumn(header, [cell]);
      expect(items.length === 1 ? itemFieldsSchema.safeParse(items[0]).success : problems.length === 1).toBe(
        true,
      );
    }),
    { seed: 8, numRuns: 500 },
  );
});
