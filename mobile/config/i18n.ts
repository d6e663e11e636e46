// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { DEFAULT_LANGUAGE, matchLanguage } from "@hatchport/domain";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { LOCALE_RESOURCES } from "./localeResources";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: LOCALE_RESOURCES,
  lng: matchLanguage(getLocales().map((locale) => locale.languageTag)),
  fallbackLng: DEFAULT_LANGUAGE,
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});
