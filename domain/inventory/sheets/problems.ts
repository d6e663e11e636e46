export const MAX_SHEET_ROWS = 25_000;
export const MAX_SHEET_BYTES = 50 * 1024 * 1024;

/** What a problem excludes from the import: the whole file, one row, or the value of one cell. */
export type ProblemScope = "file" | "row" | "cell";

const PROBLEM_KINDS = {
  notCsv: ["file", "The file is a workbook or another binary format. Save it as CSV UTF-8"],
  notUtf8: ["file", "The file's encoding is not UTF-8. Save it as CSV UTF-8"],
  noRows: ["file", "The file has no data rows"],
  tooManyRows: ["file", `The file exceeds the limit of ${MAX_SHEET_ROWS} rows`],
  unbalancedQuotes: ["file", "A quotation mark is unbalanced, so the end of the cell is unknown"],
  undecodableText: ["row", "The cell has characters that are not valid UTF-8. Save the file as CSV UTF-8"],
  extraCells: ["row", "The row has more cells than the header. Quote cells that contain the delimiter"],
  notAnItem: ["row", "The row is a heading, comment or total"],
  missingSpecies: ["row", "The row has no species. Map a species column or set defaultSpecies"],
  duplicateId: ["row", "An earlier row has the same identifier"],
  textTooLong: ["row", "The text exceeds the length limit of its field"],
  invalidQuantity: ["row", "The value is neither a count nor males.females.unsexed"],
  invalidGroupFlag: ["row", "The value is neither yes nor no, so the unit of the price is unknown"],
  invalidPrice: ["cell", "The value is not an amount with the decimal mark and digits of its currency"],
  unknownCurrency: ["cell", "The currency is unknown or differs from the selected one. Use an ISO 4217 code"],
  invalidDate: ["cell", "The value is not a date"],
  ambiguousDate: ["cell", "The order of day and month is ambiguous. Set dateOrder or write YYYY-MM-DD"],
  unknownSex: ["cell", "The value is not a known word for a sex"],
  unknownStatus: ["cell", "The value is not a known status, so the item is unlisted"],
  invalidUrl: ["cell", "The value is not a web address"],
  tooManyPhotos: ["cell", "The row has more photos than an item can hold"],
} satisfies Record<string, [ProblemScope, string]>;

export type SheetProblemCode = keyof typeof PROBLEM_KINDS;

interface ProblemLocation {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber?: number;
  header?: string;
  value?: string;
}

export interface SheetProblem extends ProblemLocation {
  /** Selects the text `inventory.problems.<code>` in the locale files. */
  code: SheetProblemCode;
  scope: ProblemScope;
  /** For developers. */
  message: string;
}

const MAX_QUOTED_LENGTH = 60;

export function createProblem(code: SheetProblemCode, location: ProblemLocation = {}): SheetProblem {
  const [scope, description] = PROBLEM_KINDS[code];
  const { rowNumber, header } = location;
  const value = location.value?.slice(0, MAX_QUOTED_LENGTH);
  const details = [
    rowNumber && `row ${rowNumber}`,
    header && `column "${header}"`,
    value && `value "${value}"`,
  ];
  const message = [description, ...details.filter(Boolean)].join("; ");
  return { code, scope, message, rowNumber, header, value };
}
