import {
  DEFAULT_LANGUAGE,
  languageSchema,
  runWithTimeout,
  type Language,
  type Translatable,
} from "@hatchport/domain";
import * as logger from "firebase-functions/logger";

import { prepareText, type PreparedText } from "./prepareText";
import { restorePieces } from "./protection/template";
import { hasWords } from "./sentences";
import { TRANSLATION_TIMEOUT_MS, type Translator } from "./translator";

export interface TranslationRequest {
  text: string;
  senderLanguage: Language;
  targetLanguages: Language[];
  /** Traits of listings in the conversation, kept as they are in addition to the glossary. */
  listingMorphs?: string[];
}

async function translatePreparedText(
  translator: Translator,
  { template, pieces, language }: PreparedText,
  targetLanguage: Language,
): Promise<string> {
  const translation = translator.translate(template, language, targetLanguage);
  return restorePieces({ template: await runWithTimeout(translation, TRANSLATION_TIMEOUT_MS), pieces });
}

/**
 * Translates `text` into each target language other than its own, leaving its protected pieces unchanged.
 * An engine error, a timeout or a damaged piece omits that language and sets `translationFailed`.
 */
export async function translateText(
  translator: Translator,
  { text, senderLanguage, targetLanguages, listingMorphs }: TranslationRequest,
): Promise<Required<Translatable>> {
  // The security rules check only the form of a language code.
  const supportedLanguage = languageSchema.safeParse(senderLanguage).data ?? DEFAULT_LANGUAGE;
  const source = await prepareText(text, supportedLanguage, listingMorphs);
  const result: Required<Translatable> = {
    sourceLang: source.language,
    translations: {},
    translationFailed: false,
  };

  async function addTranslation(language: Language): Promise<void> {
    try {
      result.translations[language] = hasWords(source.template)
        ? await translatePreparedText(translator, source, language)
        : text;
    } catch (error) {
      logger.warn(`Translation ${source.language}->${language} failed`, error);
      result.translationFailed = true;
    }
  }

  const languages = [...new Set(targetLanguages)].filter((language) => language !== source.language);
  await Promise.all(languages.map(addTranslation));
  return result;
}
