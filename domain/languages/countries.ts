import * as z from "zod";

import { LANGUAGES, type Language } from "./languageTable";
import { SHORT_COUNTRY_NAMES } from "./shortCountryNames";

export const COUNTRY_CODES: string[] = Object.keys(LANGUAGES.en.regions.countries);
export const countrySchema = z.enum(COUNTRY_CODES, "required");

/** Returns a country's names, the usual one first. The data is bundled, as Hermes has no `Intl.DisplayNames`. */
export function getCountryNames(countryCode: string, language: Language): string[] {
  const namesByCode: Record<string, string | string[]> = LANGUAGES[language].regions.countries;
  const names = [namesByCode[countryCode] ?? countryCode].flat();
  // The Dutch data has the formal name first: "Bondsrepubliek Duitsland", then "Duitsland".
  if (language === "nl") names.reverse();
  const shortName = SHORT_COUNTRY_NAMES[language]?.[countryCode];
  return shortName ? [shortName, ...names] : names;
}

export function getCountryName(countryCode: string, language: Language): string {
  return getCountryNames(countryCode, language)[0];
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

/** Returns the flag emoji of an ISO 3166 alpha-2 code. */
export function getCountryFlag(countryCode: string): string {
  const codePoints = [...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return String.fromCodePoint(...codePoints);
}
