import dayjs from "dayjs";

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "short" },
  monthDay: { month: "short", day: "numeric" },
  date: { year: "numeric", month: "short", day: "numeric" },
  dateTime: { year: "numeric", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
  month: { year: "numeric", month: "short" },
  year: { year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a formatter is slow on Hermes, so each is built once. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats epoch milliseconds in `timeZone`, which defaults to the device's. */
export function formatInstant(instant: number, style: DateStyle, locale: string, timeZone?: string): string {
  const key = `${style} ${locale} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(instant);
}

const STYLES_BY_PART_COUNT: DateStyle[] = ["year", "month", "date"];

/** Formats `YYYY`, `YYYY-MM` or `YYYY-MM-DD` identically in every time zone. */
export function formatCalendarDate(calendarDate: string, locale: string): string {
  const style = STYLES_BY_PART_COUNT[calendarDate.split("-").length - 1];
  return formatInstant(Date.parse(calendarDate), style, locale, "UTC");
}

/** Formats the time of a list row: the clock time today, then the weekday, then the date. */
export function formatRecentInstant(instant: number, locale: string): string {
  const today = dayjs().startOf("day");
  if (today.isSame(instant, "day")) return formatInstant(instant, "time", locale);
  if (today.diff(instant, "day") < 6) return formatInstant(instant, "weekday", locale);
  return formatInstant(instant, today.isSame(instant, "year") ? "monthDay" : "date", locale);
}
