import { parseMediaUrl } from "../../media";
import {
  ITEM_TEXT_LIMITS,
  MAX_ITEM_PHOTOS,
  MAX_PRIVATE_NOTE_LENGTH,
  NO_BREAK_SPACES,
  type ItemFields,
} from "../item";
import { findFlag, findSaleState, findSex, isBlankCell } from "./cellWords";
import type { SheetOrigin } from "./columns";
import type { DateOrder, DateReading } from "./dates";
import type { PriceParser } from "./prices";
import { parseAnimalCount } from "./quantities";
import type { RowCells } from "./rowCells";

/** What was learned from the sheet as a whole. */
export interface RowContext {
  origin: SheetOrigin;
  locale: string;
  ownerId?: string;
  dateOrder?: DateOrder;
  dateReadings: Map<string, DateReading[]>;
  parsePrice: PriceParser;
  /** The headers of the columns that hold plain notes. */
  noteHeaders: string[];
}

type Values = Partial<ItemFields>;

const URL_SEPARATOR = /[\s,;|]+(?=(?:https?|media):\/\/)|\s+/i;
/** Private yes-or-no columns in which yes also hides the item. */
const RESTRICTION_HEADER = /^(wholesale.?only|private)$/i;

function readText(row: RowCells, field: Exclude<keyof typeof ITEM_TEXT_LIMITS, "url">): string | undefined {
  const text = row.getText(field)?.replace(NO_BREAK_SPACES, " ");
  if (text && text.length > ITEM_TEXT_LIMITS[field])
    row.reportProblem("textTooLong", row.findValueCell(field));
  return text;
}

/** Turns a MorphMarket category such as `Ball Pythons` into a species, and leaves `Python regius` alone. */
function toSingular(category: string): string {
  return category.replace(/(ch|sh|x|tis)es$|(tegu|[^isu])s$/i, "$1$2");
}

function readHatchDate(row: RowCells, { dateReadings, dateOrder }: RowContext): string | undefined {
  const cell = row.findValueCell("hatchDate");
  if (!cell) return undefined;
  const readings = dateReadings.get(cell.value) ?? [];
  const reading = readings.length === 1 ? readings[0] : readings.find(({ order }) => order === dateOrder);
  return reading?.date ?? row.reportProblem(readings.length === 0 ? "invalidDate" : "ambiguousDate", cell);
}

function readPrice(row: RowCells, { parsePrice }: RowContext): Values | undefined {
  const cell = row.findValueCell("price");
  if (!cell) return undefined;
  const currencyCell = row.findValueCell("currency");
  const result = parsePrice(cell.value, currencyCell?.value ?? "");
  if (typeof result !== "string") return result;
  return row.reportProblem(result, (result === "unknownCurrency" && currencyCell) || cell);
}

/** A lot that is priced as a group is one unit, whatever its number of animals. */
function readStock(row: RowCells, { locale }: RowContext): Values {
  const parseCount = (text: string): number | undefined => parseAnimalCount(text, locale);
  const count = row.parseValue("quantity", parseCount, "invalidQuantity");
  const groupFlag = row.parseValue("isGroup", findFlag, "invalidGroupFlag");
  if (groupFlag === "yes") return { quantity: count === 0 ? 0 : 1, groupSize: count };
  const groupSize = row.parseValue("groupSize", parseCount, "invalidQuantity");
  return { quantity: count, groupSize: groupFlag === "no" ? 1 : groupSize };
}

/** An item is listed only if every cell that concerns its availability agrees. An unknown word does not. */
function readAvailability(row: RowCells): Values {
  const verdicts: boolean[] = [];
  for (const cell of row.cells) {
    const { field, header, value } = cell;
    if (field === "privateNote" && RESTRICTION_HEADER.test(header) && findFlag(value) === "yes") {
      verdicts.push(false);
    } else if ((field === "status" || field === "listed") && !isBlankCell(value)) {
      const word = findSaleState(value) ?? findFlag(value) ?? row.reportProblem("unknownStatus", cell);
      if (word === "sold") return { listed: false, quantity: 0 };
      verdicts.push(word === "forSale" || word === "yes");
    }
  }
  return verdicts.length > 0 ? { listed: verdicts.every(Boolean) } : {};
}

/** Phones refuse plain http, so such a link is kept as https. */
function parseWebUrl(text: string): string | undefined {
  const url = text.replace(/^https?:/i, "https:");
  return /^https:\/\/\S+$/.test(url) && url.length <= ITEM_TEXT_LIMITS.url ? url : undefined;
}

function parseStoredPhotoUrl(text: string, ownerId: string | undefined): string | undefined {
  const location = parseMediaUrl(text);
  return location?.scope === "inventory" && (!ownerId || location.scopeId === ownerId) ? text : undefined;
}

function readPhotos(row: RowCells, { ownerId }: RowContext): string[] | undefined {
  const urls = new Set<string>();
  for (const cell of row.getCells("photos")) {
    const texts = cell.value.split(URL_SEPARATOR).filter((text) => !isBlankCell(text));
    const parsedUrls = texts.map((text) => parseWebUrl(text) ?? parseStoredPhotoUrl(text, ownerId));
    const invalidIndex = parsedUrls.indexOf(undefined);
    if (invalidIndex >= 0) row.reportProblem("invalidUrl", { ...cell, value: texts[invalidIndex] });
    for (const url of parsedUrls) if (url) urls.add(url);
  }
  if (urls.size > MAX_ITEM_PHOTOS) row.reportProblem("tooManyPhotos");
  return urls.size > 0 ? [...urls].slice(0, MAX_ITEM_PHOTOS) : undefined;
}

/** Returns the item fields that the row states. An empty or unreadable cell states nothing. */
export function readRowValues(row: RowCells, context: RowContext): Values {
  const species = readText(row, "species");
  const hasAnimalId = context.origin === "hatchport" || row.findValueCell("animalId") !== undefined;
  const values: Values = {
    species: species && context.origin === "morphMarket" ? toSingular(species) : species,
    morph: readText(row, "morph"),
    title: readText(row, "title"),
    animalId: hasAnimalId ? readText(row, "animalId") : undefined,
    description: readText(row, "description"),
    sex: row.parseValue("sex", findSex, "unknownSex"),
    hatchDate: readHatchDate(row, context),
    photos: readPhotos(row, context),
    sourceUrl: row.parseValue("sourceUrl", parseWebUrl, "invalidUrl"),
    ...readPrice(row, context),
    ...readStock(row, context),
    ...readAvailability(row),
  };
  if (context.origin === "morphMarket") values.morph ??= values.title;
  const statedValues: Values = Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
  const isStatedAsSingle = values.groupSize !== undefined && values.groupSize < 2;
  return isStatedAsSingle ? { ...statedValues, groupSize: undefined } : statedValues;
}

/** Joins the private cells. Those that are not plain notes, such as a wholesale price, keep their header. */
export function readPrivateNote(row: RowCells, { noteHeaders }: RowContext): string {
  const note = row
    .getCells("privateNote")
    .filter(({ header, value }) => !(RESTRICTION_HEADER.test(header) && findFlag(value) === "no"))
    .map(({ header, value }) => (noteHeaders.includes(header) ? value : `${header}: ${value}`))
    .join("\n");
  if (note.length > MAX_PRIVATE_NOTE_LENGTH) row.reportProblem("textTooLong");
  return note;
}
