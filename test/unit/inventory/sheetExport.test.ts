import {
  findUnusedColumns,
  formatCsv,
  formatInventorySheet,
  ITEM_SEXES,
  itemFieldsSchema,
  LANGUAGE_CODES,
  MAX_AMOUNT_MINOR,
  parseInventorySheet,
} from "@hatchport/domain";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { buildItem } from "../../support/items";

const AWKWARD_TEXTS = [
  "=1+1",
  "'=1+1",
  "-",
  "N/A",
  "007",
  "26-04",
  'a "b", c;\td',
  "one\ntwo",
  "ボール 🐍",
  "Total",
  "Species",
];
const texts = fc
  .oneof(fc.string({ unit: "grapheme" }), fc.string(), fc.constantFrom(...AWKWARD_TEXTS))
  .filter((text) => text.trim() !== "");

const itemFields = fc
  .record(
    {
      species: texts,
      morph: fc.oneof(texts, fc.constant("")),
      sex: fc.constantFrom(...ITEM_SEXES),
      priceMinor: fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR })),
      currency: fc.constantFrom("EUR", "JPY", "KWD"),
      quantity: fc.nat(2000),
      listed: fc.boolean(),
      photos: fc.subarray(["media://inventory/owner/a", "https://photos.test/a,b.jpg?c=1;2"]),
      title: texts,
      description: texts,
      animalId: texts,
      hatchDate: fc.constantFrom("2024", "2025-03", "2026-03-01"),
      groupSize: fc.integer({ min: 2, max: 50 }),
    },
    { requiredKeys: ["species", "morph", "sex", "priceMinor", "currency", "quantity", "listed", "photos"] },
  )
  .map((fields) => itemFieldsSchema.parse({ ...fields, listed: fields.listed && fields.priceMinor > 0 }));

test("an export imports back unchanged, in any pair of languages", () => {
  const locales = fc.constantFrom(...LANGUAGE_CODES);
  const inventories = fc.array(fc.record({ fields: itemFields, note: texts.map((text) => text.trim()) }), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(inventories, locales, locales, (entries, exportLocale, locale) => {
      const items = entries.map(({ fields }, index) => buildItem("owner", { ...fields, id: `item${index}` }));
      const notes = new Map(items.map(({ id }, index) => [id, entries[index].note]));

      const sheet = parseInventorySheet(formatInventorySheet(items, notes, exportLocale), {
        currency: "USD",
        locale,
      });

      expect(sheet.problems).toEqual([]);
      expect(
        sheet.rows.map((row) => ({ fields: itemFieldsSchema.parse(row.item), note: row.privateNote })),
      ).toEqual(entries);
    }),
    { seed: 8, numRuns: 300 },
  );
});

function findUnusedHeaders(text: string) {
  const { columns } = parseInventorySheet(text, { currency: "USD", locale: "en" });
  return findUnusedColumns(columns).map(({ header }) => header);
}

test("an export has no unused columns", () => {
  expect(findUnusedHeaders(formatInventorySheet([buildItem("owner")], new Map(), "en"))).toEqual([]);
});

test("a column that the user added to an export is unused", () => {
  expect(findUnusedHeaders("Species,Reserved,Hatchport ID,Rack\nBoa,0,item1,R2")).toEqual(["Rack"]);
});

test("a Reserved column in a custom sheet is unused", () => {
  expect(findUnusedHeaders("Species,Price,Reserved\nBoa,200,1")).toEqual(["Reserved"]);
});

test.each(["=SUM(A1)", "+1", "-1", "@a", " =1", "=A1\n+B1", "007", "26-04", "9400111899223856928499"])(
  "%j is marked as text for spreadsheets",
  (text) => {
    expect(Papa.parse(formatCsv([[text, 1]])).data[0]).toEqual([`'${text}`, "1"]);
  },
);

test("a locale with a decimal comma gets semicolons, after a byte-order mark", () => {
  expect(formatCsv([["Boa", "230,50"]], "de")).toBe("\ufeffBoa;230,50\r\n");
});
