import deRegions from "i18n-iso-countries/langs/de.json";
import enRegions from "i18n-iso-countries/langs/en.json";
import esRegions from "i18n-iso-countries/langs/es.json";
import frRegions from "i18n-iso-countries/langs/fr.json";
import itRegions from "i18n-iso-countries/langs/it.json";
import jaRegions from "i18n-iso-countries/langs/ja.json";
import nlRegions from "i18n-iso-countries/langs/nl.json";
import plRegions from "i18n-iso-countries/langs/pl.json";
import ptRegions from "i18n-iso-countries/langs/pt.json";
import zhRegions from "i18n-iso-countries/langs/zh.json";
import * as z from "zod";

/** Every supported language. A new one needs a row here and `mobile/locales/<code>.json`. */
export const LANGUAGES = {
  en: { nativeName: "English", speechLocale: "en-US", modelCode: "en", regions: enRegions },
  es: { nativeName: "Español", speechLocale: "es-ES", modelCode: "es", regions: esRegions },
  de: { nativeName: "Deutsch", speechLocale: "de-DE", modelCode: "de", regions: deRegions },
  fr: { nativeName: "Français", speechLocale: "fr-FR", modelCode: "fr", regions: frRegions },
  it: { nativeName: "Italiano", speechLocale: "it-IT", modelCode: "it", regions: itRegions },
  pt: { nativeName: "Português", speechLocale: "pt-BR", modelCode: "pt", regions: ptRegions },
  nl: { nativeName: "Nederlands", speechLocale: "nl-NL", modelCode: "nl", regions: nlRegions },
  pl: { nativeName: "Polski", speechLocale: "pl-PL", modelCode: "pl", regions: plRegions },
  ja: { nativeName: "日本語", speechLocale: "ja-JP", modelCode: "ja", regions: jaRegions },
  "zh-Hans": { nativeName: "简体中文", speechLocale: "zh-CN", modelCode: "zh", regions: zhRegions },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
export const DEFAULT_LANGUAGE: Language = "en";
export const languageSchema = z.enum(LANGUAGE_CODES, "required");

function getPrimarySubtag(languageTag: string): string {
  return languageTag.split("-")[0].toLowerCase();
}

/** Returns the first supported language among BCP-47 `languageTags`, or the default language. */
export function matchLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const match = LANGUAGE_CODES.find((code) => getPrimarySubtag(code) === getPrimarySubtag(tag));
    if (match) return match;
  }
  return DEFAULT_LANGUAGE;
}
