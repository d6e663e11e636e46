import { getItemStatus, type ItemFields, type ItemStatus } from "../item";
import {
  detectSheetOrigin,
  findHeaderField,
  mapColumns,
  type ColumnMapping,
  type SheetColumn,
} from "./columns";
import { readDateColumn, type DateOrder, type DateReading } from "./dates";
import { createPriceParser } from "./prices";
import type { SheetProblem } from "./problems";
import { RowCells } from "./rowCells";
import { readPrivateNote, readRowValues, type RowContext } from "./rowValues";
import { isFilled, parseTable, REPLACEMENT_CHARACTER } from "./table";

export interface SheetOptions {
  /** The currency of prices for which the sheet names none. */
  currency: string;
  locale: string;
  mapping?: ColumnMapping;
  /** The answer to `InventorySheet.dateQuestion`. */
  dateOrder?: DateOrder;
  /** The species of rows that have none. */
  defaultSpecies?: string;
  hasHeader?: boolean;
  /** The importing user. With it, links to photos that another account uploaded are reported and left out. */
  ownerId?: string;
}

export interface SheetItem extends ItemFields {
  status: ItemStatus;
}

export interface SheetRow {
  rowNumber: number;
  /** The document id, in Hatchport's own export. */
  itemId?: string;
  /** The fields that the row states, which are all that it changes in an existing item. */
  values: Partial<ItemFields>;
  /** The row as a new item. */
  item: SheetItem;
  privateNote: string;
}

export interface InventorySheet {
  columns: SheetColumn[];
  rows: SheetRow[];
  problems: SheetProblem[];
  /** The first date that can be read in more than one way. */
  dateQuestion?: { text: string; readings: DateReading[] };
}

const TOTAL_LABEL = /^((grand |sub)?totals?|sum|summe|gesamt|totale|totaal|razem|suma|合計|合计|总计):?$/i;

function checkRowShape(row: RowCells, columnCount: number): void {
  const { cells } = row.source;
  const [firstCell, ...otherCells] = cells.filter(isFilled);
  const undecodableCell = row.cells.find(({ value }) => value.includes(REPLACEMENT_CHARACTER));
  if (undecodableCell) row.reportProblem("undecodableText", { header: undecodableCell.header });
  if (cells.slice(columnCount).some(isFilled)) row.reportProblem("extraCells");
  const isHeading = otherCells.length === 0 && columnCount > 2;
  const isTotal = TOTAL_LABEL.test(firstCell.trim()) && !otherCells.some((cell) => /[a-z]{4}/i.test(cell));
  if (isHeading || isTotal) row.reportProblem("notAnItem", { value: firstCell });
}

function buildItem(values: Partial<ItemFields>, { currency, defaultSpecies = "" }: SheetOptions): SheetItem {
  const { quantity = 1, priceMinor = 0, listed = quantity > 0 } = values;
  return {
    species: defaultSpecies.trim(),
    morph: "",
    sex: "unknown",
    currency,
    photos: [],
    ...values,
    priceMinor,
    quantity,
    listed: listed && priceMinor > 0,
    status: getItemStatus({ quantity, reservedQuantity: 0 }),
  };
}

function buildRowContext(rows: RowCells[], columns: SheetColumn[], options: SheetOptions): RowContext {
  const headers = columns.map((column) => column.header);
  const settings = { ...options, origin: detectSheetOrigin(headers) };
  const dateTexts = rows.flatMap((row) => row.getText("hatchDate") ?? []);
  const priceTexts = rows.flatMap((row) => row.getText("price") ?? []);
  const priceHeader = columns.find(({ field }) => field === "price")?.header ?? "";
  return {
    ...settings,
    dateReadings: readDateColumn(dateTexts, settings),
    parsePrice: createPriceParser(priceTexts, { ...settings, header: priceHeader }),
    noteHeaders: headers.filter((header) => header === "" || findHeaderField(header) === "privateNote"),
  };
}

/** Reads CSV or TSV text with everything that a preview and an import need. It never throws for bad input. */
export function parseInventorySheet(text: string, options: SheetOptions): InventorySheet {
  const table = parseTable(text, options.hasHeader ?? true);
  if ("code" in table) return { columns: [], rows: [], problems: [table] };

  const samples = table.headers.map(
    (_, index) => table.rows.find(({ cells }) => cells[index])?.cells[index] ?? "",
  );
  const columns = mapColumns(table.headers, samples, options.mapping);
  const cellRows = table.rows.map((row) => new RowCells(row, columns));
  const context = buildRowContext(cellRows, columns, options);
  const sheet: InventorySheet = { columns, rows: [], problems: [] };
  const identifiers = new Set<string>();

  for (const row of cellRows) {
    checkRowShape(row, columns.length);
    const values = readRowValues(row, context);
    const privateNote = readPrivateNote(row, context);
    const item = buildItem(values, options);
    const itemId = row.findValueCell("itemId")?.value;
    const identifier = itemId ?? item.sourceUrl ?? item.animalId;
    if (item.species === "") row.reportProblem("missingSpecies");
    if (identifier && identifiers.has(identifier)) row.reportProblem("duplicateId", { value: identifier });

    const rowProblem = row.problems.find(({ scope }) => scope === "row");
    sheet.problems.push(...(rowProblem ? [rowProblem] : row.problems));
    if (rowProblem) continue;
    if (identifier) identifiers.add(identifier);
    sheet.rows.push({ rowNumber: row.source.rowNumber, itemId, values, item, privateNote });
  }

  const ambiguousDate = [...context.dateReadings].find(([, readings]) => readings.length > 1);
  return { ...sheet, dateQuestion: ambiguousDate && { text: ambiguousDate[0], readings: ambiguousDate[1] } };
}

/** Reads MorphMarket's export, Hatchport's export or a breeder's own sheet. The items hold no private text. */
export function readInventorySheet(
  text: string,
  options: SheetOptions,
): { items: SheetItem[]; problems: SheetProblem[] } {
  const { rows, problems } = parseInventorySheet(text, options);
  return { items: rows.map((row) => row.item), problems };
}
