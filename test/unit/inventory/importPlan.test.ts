import { formatInventorySheet, parseInventorySheet, planImport, type InventoryItem } from "@hatchport/domain";
import { expect, test } from "vitest";

import { buildItem } from "../../support/items";

const OWNER_ID = "owner";
const SHEET = "ID,Species,Price,Quantity\nA1,Boa,400,10";

function planSheet(text: string, items: InventoryItem[] = [], privateNotes = new Map<string, string>()) {
  const { rows } = parseInventorySheet(text, { currency: "EUR", locale: "en" });
  return planImport(rows, { ownerId: OWNER_ID, items, privateNotes });
}

function importSheet(text: string, overrides: Partial<InventoryItem> = {}) {
  return planSheet(text).map(({ id, write }) => buildItem(OWNER_ID, { id, ...write?.fields, ...overrides }));
}

function getOutcomes(text: string, items: InventoryItem[]) {
  return planSheet(text, items).map((row) => row.outcome);
}

test("a second import writes only the fields that changed", () => {
  const [item] = importSheet(SHEET);
  const [{ write }] = planSheet(SHEET.replace("400", "350"), [item]);
  expect(write).toEqual({ itemId: item.id, isNew: false, fields: { priceMinor: 35_000 } });
});

test("identical rows without an ID are separate animals and are not duplicated", () => {
  const text = "Species,Morph,Price\nBoa,Hypo,400\nBoa,Hypo,400";
  expect(getOutcomes(`${text}\nBoa,Hypo,400`, importSheet(text))).toEqual([
    "unchanged",
    "unchanged",
    "created",
  ]);
});

test("a row without an ID still finds its item after an edit in the app", () => {
  const text = "Species,Morph,Price\nBoa,Hypo,400";
  expect(getOutcomes(text, importSheet(text, { sex: "female" }))).toEqual(["unchanged"]);
});

test("a row finds an item that was created in the app by its animal ID", () => {
  const item = buildItem(OWNER_ID, { animalId: "a1" });
  expect(planSheet(SHEET, [item])).toMatchObject([{ id: item.id, outcome: "updated" }]);
});

test("a listing that gains an animal ID is found by its link", () => {
  const text = "Animal_Id,Species,Mm_Url\n,Boa,https://morphmarket.com/us/c/boas/1";
  expect(getOutcomes(text.replace("\n,", "\nB7,"), importSheet(text))).toEqual(["updated"]);
});

test.each([{ reservedQuantity: 2 }, { quantity: 0 }])("an item with %j is left alone", (stock) => {
  const [row] = planSheet(SHEET.replace("400,10", "350,1"), importSheet(SHEET, stock));
  expect([row.outcome, row.write]).toEqual(["protected", undefined]);
});

test("the row of a deleted item creates a new item", () => {
  const [tombstone] = importSheet(SHEET, { isDeleted: true });
  const [row] = planSheet(SHEET, [tombstone]);
  expect(row.outcome).toBe("created");
  expect(row.id).not.toBe(tombstone.id);
});

test("missing columns, empty cells and unreadable cells erase nothing", () => {
  const items = importSheet(SHEET, { description: "Calm", hatchDate: "2025", listed: false });
  expect(getOutcomes("ID,Species,Price,Hatched\nA1,Boa,,spring", items)).toEqual(["unchanged"]);
});

test("a group that is now sold by the animal loses its group size", () => {
  const text = "ID,Species,Quantity,Is_Group\nA1,Boa,6,Yes";
  const [{ item }] = planSheet(text.replace("Yes", "No"), importSheet(text));
  expect(item).toMatchObject({ quantity: 6, groupSize: undefined });
});

test("photos uploaded in the app stay when the sheet's links change", () => {
  const uploadedUrl = "media://inventory/owner/photo";
  const items = importSheet(SHEET, { photos: [uploadedUrl, "https://photos.test/old.jpg"] });
  const [{ item }] = planSheet("ID,Species,Photos\nA1,Boa,https://photos.test/new.jpg", items);
  expect(item.photos).toEqual([uploadedUrl, "https://photos.test/new.jpg"]);
});

test("a note from the sheet is added to the note written in the app", () => {
  const [item] = importSheet(SHEET);
  const [{ write }] = planSheet("ID,Species,Notes\nA1,Boa,Bites", [item], new Map([[item.id, "Shy"]]));
  expect(write?.privateNote).toBe("Shy\nBites");
});

test("importing an unedited export changes nothing", () => {
  const items = [buildItem(OWNER_ID), buildItem(OWNER_ID, { listed: false })];
  expect(getOutcomes(formatInventorySheet(items, new Map(), "de"), items)).toEqual([
    "unchanged",
    "unchanged",
  ]);
});
