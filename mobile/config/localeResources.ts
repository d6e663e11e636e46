import { LANGUAGE_CODES } from "@hatchport/domain";
import type { Resource } from "i18next";

const localeFiles = require.context("../locales", false, /\.json$/);

export const LOCALE_RESOURCES: Resource = Object.fromEntries(
  LANGUAGE_CODES.map((language) => [language, { translation: localeFiles(`./${language}.json`) }]),
);
