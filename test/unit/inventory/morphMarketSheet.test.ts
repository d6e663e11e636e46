import { parseInventorySheet, readInventorySheet } from "@hatchport/domain";
import { expect, test } from "vitest";

import { readSampleSheet } from "../../support/sheets";

const OPTIONS = { currency: "USD", locale: "en" };
const SHEET = readSampleSheet("morphmarket.csv");
const { items, problems } = readInventorySheet(SHEET, OPTIONS);

function readRow(cells: Record<string, string>, locale = "en") {
  const row = { "Category*": "Ball Pythons", "Title*": "Pastel", "Animal_Id*": "1", Price: "100", ...cells };
  const text = `${Object.keys(row).join()}\n${Object.values(row).join()}`;
  return readInventorySheet(text, { ...OPTIONS, locale }).items[0];
}

test("the export is read without problems", () => {
  expect(problems).toEqual([]);
  expect(items).toHaveLength(6);
});

test("a listing becomes an item with its photo links and multi-line description", () => {
  expect(items[0]).toEqual({
    species: "Ball Python",
    morph: "Pastel Clown",
    title: "Pastel Clown",
    animalId: "BP-001",
    sex: "female",
    hatchDate: "2025-03-04",
    priceMinor: 125_050,
    currency: "USD",
    quantity: 1,
    status: "available",
    listed: true,
    photos: ["https://photos.test/a.jpg", "https://photos.test/b.jpg"],
    description: 'Eats well, very calm.\nShe is "Zoë" to us.',
    sourceUrl: "https://www.morphmarket.com/us/c/reptiles/pythons/ball-pythons/1001",
  });
});

test("blank traits are taken from the title", () => {
  expect(items[1].morph).toBe("Banana het Pied");
});

test("a lot priced as a group is one unit", () => {
  expect(items[2]).toMatchObject({ quantity: 1, groupSize: 6, priceMinor: 60_000 });
});

test("a sold listing has no stock", () => {
  expect(items[5]).toMatchObject({ status: "sold", quantity: 0, listed: false });
});

test("dates are month first for a German user too", () => {
  expect(readRow({ Dob: "3/4/2025" }, "de").hatchDate).toBe("2025-03-04");
});

test.each(["", "For Sale", "For Sale (Needs Image)"])("State %j is listed", (State) => {
  expect(readRow({ State }).listed).toBe(true);
});

test.each<Record<string, string>>([
  ...["Not For Sale", "On Hold", "Breeder", "Holdback", "Pet", "Loaned", "Archived", "Deleted"].map(
    (State) => ({ State }),
  ),
  { Visibility: "Private" },
  { Visibility: "Unlisted" },
  { Enabled: "Inactive" },
  { Enabled: "Expired" },
  { Wholesale_Only: "Yes" },
  { Price: "" },
  { Price: "inquire" },
])("a row with %j is unlisted", (cells) => {
  expect(readRow(cells).listed).toBe(false);
});

test.each([
  ["Tortoises", "Tortoise"],
  ["Tegus", "Tegu"],
  ["Uromastyx", "Uromastyx"],
  ["Mantises", "Mantis"],
])("the category %s is the species %s", (category, species) => {
  expect(readRow({ "Category*": category }).species).toBe(species);
});

test("private notes and wholesale columns are kept in the private note", () => {
  const { rows } = parseInventorySheet(SHEET, OPTIONS);
  expect(rows[0].privateNote).toBe("Wholesale_Price: 900\nLowest I would go is 1000");
});

test("a private column cannot be mapped to a public field", () => {
  const { columns } = parseInventorySheet(SHEET, OPTIONS);
  const notesIndex = columns.findIndex(({ header }) => header === "Private_Notes");
  const result = readInventorySheet(SHEET, { ...OPTIONS, mapping: { [notesIndex]: "description" } });
  expect(result.items).toHaveLength(6);
  expect(JSON.stringify(result)).not.toContain("Lowest");
});
