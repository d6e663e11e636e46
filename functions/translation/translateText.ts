import { runWithTimeout, type Language, type Translatable } from "@hatchport/domain";
import * as logger from "firebase-functions/logger";

import type { Translator } from "./translator";

const TRANSLATION_TIMEOUT_MS = 20_000;

export interface TranslationRequest {
  text: string;
  senderLanguage: Language;
  targetLanguages: Language[];
  /** Traits of listings in the conversation, kept as they are in addition to the glossary. */
  listingMorphs?: string[];
}

/** Translates `text` into each target language. A failure or timeout sets `translationFailed`. */
export async function translateText(
  translator: Translator,
  { text, senderLanguage, targetLanguages }: TranslationRequest,
): Promise<Required<Translatable>> {
  const result: Required<Translatable> = {
    sourceLang: senderLanguage,
    translations: {},
    translationFailed: false,
  };
  for (const language of new Set(targetLanguages)) {
    if (language === senderLanguage) continue;
    try {
      const translation = translator.translate(text, senderLanguage, language);
      result.translations[language] = await runWithTimeout(translation, TRANSLATION_TIMEOUT_MS);
    } catch (error) {
      logger.warn(`Translation ${senderLanguage}->${language} failed`, error);
      result.translationFailed = true;
    }
  }
  return result;
}
