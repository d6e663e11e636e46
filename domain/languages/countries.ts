import * as z from "zod";

import { LANGUAGES, type Language } from "./languageTable";

export const COUNTRY_CODES: string[] = Object.keys(LANGUAGES.en.regions.countries);
export const countrySchema = z.enum(COUNTRY_CODES, "required");

/** Reads bundled ISO 3166 data, because Hermes has no `Intl.DisplayNames`. */
export function getCountryName(countryCode: string, language: Language): string {
  const names: Record<string, string | string[]> = LANGUAGES[language].regions.countries;
  const name = names[countryCode] ?? countryCode;
  return Array.isArray(name) ? name[0] : name;
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

/** Returns the flag emoji of an ISO 3166 alpha-2 code. */
export function getCountryFlag(countryCode: string): string {
  const codePoints = [...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return String.fromCodePoint(...codePoints);
}
