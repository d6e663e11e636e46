// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { DEFAULT_LANGUAGE, matchLanguage } from "@hatchport/domain";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";

import { LOCALE_RESOURCES } from "./localeResources";

export const i18n = createInstance();

// A browser takes the forms of Han characters and the screen reader's voice from the document's language.
if (Platform.OS === "web") {
  i18n.on("languageChanged", (language) => document.documentElement.setAttribute("lang", language));
}

void i18n.use(initReactI18next).init({
  resources: LOCALE_RESOURCES,
  lng: matchLanguage(getLocales().map((locale) => locale.languageTag)),
  fallbackLng: DEFAULT_LANGUAGE,
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});
