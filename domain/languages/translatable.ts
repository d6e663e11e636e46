import type { Language } from "./languageTable";

/** The fields that the server stores beside any user-written text that it translates. */
export interface Translatable {
  sourceLang: Language;
  translations: Partial<Record<Language, string>>;
  translationFailed?: boolean;
}

export type TranslationStatus = "notNeeded" | "translated" | "failed" | "missing";

export function getTranslationStatus(text: Translatable, readerLanguage: Language): TranslationStatus {
  if (text.sourceLang === readerLanguage) return "notNeeded";
  if (text.translations[readerLanguage] !== undefined) return "translated";
  return text.translationFailed ? "failed" : "missing";
}

/** Whether `text` was written in `language` or has been translated into it. */
export function isReadableIn(text: Translatable, language: Language): boolean {
  return ["notNeeded", "translated"].includes(getTranslationStatus(text, language));
}
