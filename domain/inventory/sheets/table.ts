import Papa from "papaparse";

import { findHeaderField } from "./columns";
import { createProblem, MAX_SHEET_ROWS, type SheetProblem } from "./problems";

const DELIMITERS = [",", ";", "\t", "|"];
/** The header is searched for in this many rows, within this many characters. */
const HEADER_SEARCH_ROWS = 20;
const HEADER_SEARCH_LENGTH = 16_000;
const MAX_HEADER_LENGTH = 60;
/** The signatures of ZIP (xlsx, ods, numbers) and PDF. */
const BINARY_SIGNATURE = /^(PK\x03\x04|%PDF)/;

/** What a UTF-8 decoder returns in place of bytes that it cannot decode. */
export const REPLACEMENT_CHARACTER = "\ufffd";

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface SheetTable {
  headers: string[];
  rows: TableRow[];
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** Counts the different fields that `cells` name. One alone counts as none, since a value can match by chance. */
function scoreHeader(cells: string[]): number {
  const fields = cells.flatMap((cell) => (cell.length <= MAX_HEADER_LENGTH && findHeaderField(cell)) || []);
  const fieldCount = new Set(fields).size;
  return fieldCount > 1 ? fieldCount : 0;
}

/** Returns the delimiter that yields the best header, or undefined to let Papa Parse guess from the data. */
function findDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROWS };
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), options);
    return Math.max(0, ...data.map(scoreHeader));
  });
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : undefined;
}

/** Finds the row that names the most fields, or else the first that is too wide to be a title. */
function findHeaderIndex(rows: TableRow[]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS);
  const scores = candidates.map(({ cells }) => scoreHeader(cells));
  if (scores.some(Boolean)) return scores.indexOf(Math.max(...scores));
  const widths = candidates.map(({ cells }) => cells.filter(isFilled).length);
  return widths.findIndex((width) => width > Math.max(...widths) / 2);
}

/** Returns the rows that are not empty. It stops at the first problem, so an oversized file fails at once. */
function parseRows(text: string): TableRow[] | SheetProblem {
  const rows: TableRow[] = [];
  let problem: SheetProblem | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    delimitersToGuess: DELIMITERS,
    newline: "\n",
    step({ data: cells, errors }, parser) {
      rowNumber++;
      if (cells.some(isFilled)) rows.push({ rowNumber, cells });
      // An open quote would move the following cells, private ones included, into the current cell.
      if (errors.some(({ type }) => type === "Quotes"))
        problem = createProblem("unbalancedQuotes", { rowNumber });
      if (rows.length > MAX_SHEET_ROWS + HEADER_SEARCH_ROWS) problem = createProblem("tooManyRows");
      if (problem) parser.abort();
    },
  });
  return problem ?? rows;
}

/** Splits CSV or TSV text into its header and data rows, or returns the problem that prevents it. */
export function parseTable(text: string, hasHeader: boolean): SheetTable | SheetProblem {
  if (BINARY_SIGNATURE.test(text)) return createProblem("notCsv");
  if (text.includes("\0")) return createProblem("notUtf8");
  const allRows = parseRows(text.replace(/\r\n?/g, "\n").trimEnd());
  if (!Array.isArray(allRows)) return allRows;
  if (allRows.length === 0) return createProblem("noRows");

  const headerIndex = findHeaderIndex(allRows);
  const headers = allRows[headerIndex].cells.map((cell) => (hasHeader ? cell.trim() : ""));
  if (headers.some((header) => header.includes(REPLACEMENT_CHARACTER))) return createProblem("notUtf8");
  const rows = allRows
    .slice(hasHeader ? headerIndex + 1 : 0)
    .filter(({ cells }) => !headers.every((header, index) => header === cells[index]?.trim()));
  if (rows.length === 0) return createProblem("noRows");
  return rows.length > MAX_SHEET_ROWS ? createProblem("tooManyRows") : { headers, rows };
}
