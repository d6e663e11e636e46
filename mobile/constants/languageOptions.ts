import { LANGUAGE_CODES, LANGUAGES } from "@hatchport/domain";

/** The options of a language picker. Each language is named in itself. */
export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) => ({
  value: code,
  label: LANGUAGES[code].nativeName,
}));
