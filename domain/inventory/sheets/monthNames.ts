import { normalizeSearchText } from "../../common";
import { LANGUAGE_CODES } from "../../languages";

/** With a day, Polish inflects the month name. */
const NAME_STYLES: Intl.DateTimeFormatOptions[] = [
  { month: "long" },
  { month: "short" },
  { month: "long", day: "numeric" },
];
/** Abbreviations that spreadsheets write and `Intl` does not. */
const EXTRA_NAMES = { mrz: 3, sep: 9, sept: 9 };

let monthsByName: Map<string, number> | undefined;

function getWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]{3,}/g) ?? [];
}

function buildMonthsByName(): Map<string, number> {
  const months = new Map(Object.entries(EXTRA_NAMES));
  const formatters = LANGUAGE_CODES.flatMap((language) =>
    NAME_STYLES.map((style) => new Intl.DateTimeFormat(language, style)),
  );
  for (let month = 1; month <= 12; month++) {
    const names = formatters.flatMap((formatter) =>
      getWords(formatter.format(new Date(2000, month - 1, 15))),
    );
    for (const name of names) months.set(name, month);
  }
  return months;
}

/** Returns the month, from 1 to 12, if `text` names exactly one in any supported language. */
export function findMonthNumber(text: string): number | undefined {
  const months = new Set(
    getWords(text).flatMap((word) => (monthsByName ??= buildMonthsByName()).get(word) ?? []),
  );
  return months.size === 1 ? [...months][0] : undefined;
}
