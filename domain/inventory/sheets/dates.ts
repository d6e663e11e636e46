import { isHatchDate } from "../item";
import type { SheetOrigin } from "./columns";
import { findMonthNumber } from "./monthNames";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

/** One possible meaning of a written date. */
export interface DateReading {
  /** Undefined when the text has this meaning in every order. */
  order?: DateOrder;
  date: string;
}

const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d\d.*$/i;
const THREE_NUMBERS = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{4}|\d{1,2})\.?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d{1,2})(?:[-/.月] ?(\d{1,2}))?)?[年月日]?$|^(\d{4})(\d\d)(\d\d)$/;
const MONTH_AND_YEAR = /^(\d{1,2})[-/. ](\d{4})$/;
/** Two-digit years below this one are in the 21st century. */
const CENTURY_PIVOT = 70;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

function joinDateParts(year: string, ...monthAndDay: string[]): string {
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  const fullYear = year.length === 2 ? century + year : year;
  return [fullYear, ...monthAndDay.map((part) => part.padStart(2, "0"))].join("-");
}

function parseDateWithMonthName(text: string): string | undefined {
  const month = findMonthNumber(text);
  const numbers = text.match(/\d+/g);
  if (!month || !numbers || numbers.length > 2) return undefined;
  const [year, ...day] = numbers[0].length === 4 ? numbers : numbers.reverse();
  return joinDateParts(year, String(month), ...day);
}

function parseUnambiguousDate(text: string): string | undefined {
  const [year, ...monthAndDay] =
    YEAR_FIRST.exec(text)?.slice(1).filter(Boolean) ?? MONTH_AND_YEAR.exec(text)?.slice(1).reverse() ?? [];
  if (year) return joinDateParts(year, ...monthAndDay);
  // A spreadsheet saves a date cell without a format as the number of days since its epoch.
  if (/^[3-5]\d{4}$/.test(text))
    return new Date(SERIAL_DATE_EPOCH + Number(text) * DAY_MS).toISOString().slice(0, 10);
  return parseDateWithMonthName(text);
}

/** Returns each real date that `text` can mean in one of `orders`. */
function findDateReadings(text: string, orders: DateOrder[]): DateReading[] {
  const dateText = text.normalize("NFKC").replace(TIME_OF_DAY, "");
  const [, first, second, third] = THREE_NUMBERS.exec(dateText) ?? [];
  const partsByOrder: Record<DateOrder, [string, string, string]> = {
    dayFirst: [third, second, first],
    monthFirst: [third, first, second],
    yearFirst: [first, second, third],
  };
  const readings = first
    ? orders.map((order) => ({ order, date: joinDateParts(...partsByOrder[order]) }))
    : [{ date: parseUnambiguousDate(dateText) ?? "" }];
  return readings.filter(({ date }) => isHatchDate(date));
}

interface DateContext {
  origin: SheetOrigin;
  locale: string;
  }

/** MorphMarket writes `M/D/YYYY`. Continental Europe writes `D.M.YYYY`, and never the reverse with dots. */
function getConventionalOrder(text: string, { origin, locale }: DateContext): DateOrder | undefined {
  if (origin === "morphMarket") return text.includes("/") ? "monthFirst" : undefined;
  return /^\d+\./.test(text) && !/^(en|ja|zh)/.test(locale) ? "dayFirst" : undefined;
}

/** Keeps the readings in `orders`, unless that would leave none. */
function preferOrders(readings: DateReading[], orders: (DateOrder | undefined)[]): DateReading[] {
  const preferred = readings.filter(({ order }) => orders.includes(order));
  return preferred.length > 0 ? preferred : readings;
}

/**
 * Reads the dates of one column together, because `25/3/2025` settles the order of `4/3/2025`. Each text
 * gets no reading if it is invalid, one if it is understood, and several if the user has to choose.
 */
export function readDateColumn(texts: string[], context: DateContext): Map<string, DateReading[]> {
  const orders: DateOrder[] = ["dayFirst", "monthFirst"];
  if (/^(ja|zh)/.test(context.locale)) orders.push("yearFirst");
  const entries = [...new Set(texts)].map((text) => ({ text, readings: findDateReadings(text, orders) }));
  const consistentOrders = orders.filter((order) =>
    entries.every(
      ({ readings }) => !readings[0]?.order || readings.some((reading) => reading.order === order),
    ),
  );
  return new Map(
    entries.map(({ text, readings }) => {
      const preferences = [consistentOrders, [getConventionalOrder(text, context)]];
      const remaining = preferences.reduce(preferOrders, readings);
      return [text, [...new Map(remaining.map((reading) => [reading.date, reading])).values()]];
    }),
  );
}
