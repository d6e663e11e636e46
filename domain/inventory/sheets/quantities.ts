import { getDecimalMark } from "../../money";
import { MAX_ITEM_QUANTITY } from "../item";

const WHOLE_NUMBER = /^\d+(?:[.,]00)?$/;
/** A leading zero would show that a spreadsheet has turned `2.3.1` into a date. */
const COUNTS_BY_SEX = /^(?:0|[1-9]\d?)(?:[.,](?:0|[1-9]\d?))(?:[.,](?:0|[1-9]\d{0,2}))?$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}$/;

function parseCount(text: string, locale: string): number | undefined {
  if (WHOLE_NUMBER.test(text)) return parseInt(text, 10);
  if (COUNTS_BY_SEX.test(text)) return text.split(/[.,]/).reduce((sum, part) => sum + Number(part), 0);
  const separator = GROUPED_THOUSANDS.exec(text)?.[1];
  return separator && separator !== getDecimalMark(locale) ? Number(text.replace(separator, "")) : undefined;
}

/** Reads a count, or males.females.unsexed, in which `2.3.1` is six animals. */
export function parseAnimalCount(text: string, locale: string): number | undefined {
  const count = parseCount(text.normalize("NFKC").trim(), locale);
  return count !== undefined && count <= MAX_ITEM_QUANTITY ? count : undefined;
}
