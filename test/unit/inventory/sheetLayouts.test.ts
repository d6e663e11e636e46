import { assignColumn, MAX_SHEET_ROWS, readInventorySheet } from "@hatchport/domain";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { buildLargeSheet, readSampleSheet } from "../../support/sheets";

const OPTIONS = { currency: "EUR", locale: "en" };
const CLEAN_SHEET = readSampleSheet("breeder.csv");
const [HEADERS, ...ROWS] = Papa.parse<string[]>(CLEAN_SHEET.trim()).data;
const COMMA_ROWS = ROWS.map((row) => row.map((cell) => cell.replace(/^(\d+)\.(\d\d)$/, "$1,$2")));

function decodeAsUtf8(text: string, encoding: BufferEncoding) {
  return new TextDecoder().decode(Buffer.from(text, encoding));
}

test.each(
  Object.entries({
    "semicolons and decimal commas": Papa.unparse([HEADERS, ...COMMA_ROWS], { delimiter: ";" }),
    tabs: Papa.unparse([HEADERS, ...ROWS], { delimiter: "\t" }),
    "a byte-order mark": `\ufeff${Papa.unparse([HEADERS, ...ROWS], { quotes: true })}`,
    "a title row": `Stock; spring, 2026\n\n${CLEAN_SHEET}`,
    "a separator hint": `sep=,\n${CLEAN_SHEET}`,
    "empty rows": CLEAN_SHEET.replaceAll("\n", "\n,,,,\r\n\n"),
    "upper-case headers": Papa.unparse([HEADERS.map((header) => header.toUpperCase()), ...ROWS]),
    "a repeated header": Papa.unparse([HEADERS, ROWS[0], HEADERS, ...ROWS.slice(1)]),
    "reversed columns": Papa.unparse([HEADERS, ...ROWS].map((row) => row.toReversed())),
    "no-break spaces": CLEAN_SHEET.replaceAll(" ", "\u00a0"),
  }),
)("a sheet with %s gives the same items as a clean one", (_name, text) => {
  const { items } = readInventorySheet(CLEAN_SHEET, OPTIONS);
  expect(items).toHaveLength(4);
  expect(readInventorySheet(text, OPTIONS)).toEqual({ items, problems: [] });
});

test.each([
  ["es", "Especie;Fase;Sexo;Fecha de nacimiento;Precio;Cantidad", "Hembra"],
  ["de", "Art;Farbform;Geschlecht;Schlupfdatum;Preis in €;Anzahl", "weiblich"],
  ["fr", "Espèce;Phase;Sexe;Date de naissance;Prix;Quantité", "Femelle"],
  ["it", "Specie;Mutazione;Sesso;Data di nascita;Prezzo;Quantità", "Femmina"],
  ["pt", "Espécie;Mutação;Sexo;Data de nascimento;Preço;Quantidade", "Fêmea"],
  ["nl", "Soort;Kleurslag;Geslacht;Geboortedatum;Prijs;Aantal", "vrouw"],
  ["pl", "Gatunek;Odmiana;Płeć;Data wyklucia;Cena;Ilość", "samica"],
  ["ja", "種類;モルフ;性別;孵化日;価格;数量", "メス"],
  ["zh-Hans", "物种;品系;性别;出生日期;价格;数量", "母"],
])("headers in %s need no mapping", (locale, header, sex) => {
  const text = `${header}\nPython regius;Pastel;${sex};2025-03-04;250;2`;
  expect(readInventorySheet(text, { ...OPTIONS, locale }).items).toMatchObject([
    {
      species: "Python regius",
      morph: "Pastel",
      sex: "female",
      hatchDate: "2025-03-04",
      priceMinor: 25_000,
      quantity: 2,
    },
  ]);
});

test("a precise header wins over a vague one", () => {
  const { items } = readInventorySheet("Category,Species,Price\nSnakes,Corn Snake,50", OPTIONS);
  expect(items[0].species).toBe("Corn Snake");
});

test("a wholesale price is never taken for the price", () => {
  const { items } = readInventorySheet("Species,Price (wholesale),Price\nCorn Snake,30,50", OPTIONS);
  expect(items[0].priceMinor).toBe(5000);
});

test("unknown columns are read once the user maps them", () => {
  const { items } = readInventorySheet("Critter;Ask\nBoa;400\nSkink;90", {
    ...OPTIONS,
    mapping: { 0: "species", 1: "price" },
  });
  expect(items).toMatchObject([
    { species: "Boa", priceMinor: 40_000 },
    { species: "Skink", priceMinor: 9000 },
  ]);
});

test("assigning a field to a column takes it from the previous column", () => {
  expect(assignColumn({ 0: "price", 1: "photos" }, 2, "price")).toEqual({ 1: "photos", 2: "price" });
});

test("a sheet without a header keeps its first row", () => {
  const { items } = readInventorySheet("Boa,400\nSkink,90", {
    ...OPTIONS,
    hasHeader: false,
    mapping: { 0: "species" },
  });
  expect(items.map((item) => item.species)).toEqual(["Boa", "Skink"]);
});

test("defaultSpecies fills in a missing species column", () => {
  const { items } = readInventorySheet("Morph,Price\nPastel,90", {
    ...OPTIONS,
    defaultSpecies: "Ball Python",
  });
  expect(items).toMatchObject([{ species: "Ball Python", morph: "Pastel" }]);
});

test.each([
  ["notUtf8", decodeAsUtf8(CLEAN_SHEET, "utf16le")],
  ["notCsv", "PK\x03\x04\x14\x00[Content_Types].xml"],
  ["noRows", ""],
  ["noRows", HEADERS.join()],
  ["unbalancedQuotes", 'Species,Description,Notes\nBoa,"Calm,secret\nSkink,Shy,secret'],
])("a file is refused with %s", (code, text) => {
  expect(readInventorySheet(text, OPTIONS)).toMatchObject({ items: [], problems: [{ code, scope: "file" }] });
});

test("rows that are not UTF-8 are reported instead of garbled", () => {
  const { items, problems } = readInventorySheet(decodeAsUtf8(CLEAN_SHEET, "latin1"), OPTIONS);
  expect(items.map((item) => item.animalId)).toEqual(["A-02", "A-03"]);
  expect(problems).toMatchObject([2, 5].map((rowNumber) => ({ code: "undecodableText", rowNumber })));
});

test.each([
  ["extraCells", "2,Boa,1,250"],
  ["notAnItem", ",Total,400"],
  ["missingSpecies", "2,,400"],
  ["duplicateId", "1,Skink,90"],
  ["textTooLong", `2,${"x".repeat(101)},90`],
])("a row is skipped with %s, by its row number in the spreadsheet", (code, row) => {
  expect(readInventorySheet(`ID,Species,Price\n1,Boa,400\n\n${row}`, OPTIONS)).toMatchObject({
    items: [{ animalId: "1" }],
    problems: [{ code, scope: "row", rowNumber: 4 }],
  });
});

test("a sheet at the row limit is read", () => {
  expect(readInventorySheet(buildLargeSheet(MAX_SHEET_ROWS), OPTIONS).items).toHaveLength(MAX_SHEET_ROWS);
});

test("a sheet one row over the limit is refused", () => {
  const result = readInventorySheet(buildLargeSheet(MAX_SHEET_ROWS + 1), OPTIONS);
  expect(result).toMatchObject({ items: [], problems: [{ code: "tooManyRows" }] });
});
