import Papa from "papaparse";

import { getDecimalMark } from "../money";

export type CsvCell = string | number | undefined;

export const CSV_MIME_TYPE = "text/csv";

/**
 * Text that a spreadsheet would not keep: a formula, or digits that it would round, strip of leading zeros or
 * turn into a date. Leading apostrophes match too, so that escaping can be reversed exactly.
 */
const UNSAFE_TEXT = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|(?:0\d+|\d{13,}|\d+e\d+|\d{1,2}(?:[-/]\d+){1,2})$)/i;

/** Formats rows as a spreadsheet in `locale` expects them: UTF-8 with a BOM, and `;` where `,` is the decimal mark. */
export function formatCsv(rows: CsvCell[][], locale = "en"): string {
  const delimiter = getDecimalMark(locale) === "," ? ";" : ",";
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter, escapeFormulae: UNSAFE_TEXT })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` puts before unsafe text. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && UNSAFE_TEXT.test(cell) ? cell.slice(1) : cell;
}
