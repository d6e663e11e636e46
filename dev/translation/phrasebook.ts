import { normalizeSearchText, type Language } from "@hatchport/domain";
import type { Translator } from "@hatchport/functions/translation";
import { translateBySentence } from "@hatchport/functions/translation/sentences";

import phrases from "./phrases.json";

/** A text that contains this word makes the phrasebook fail. */
export const FAILURE_TRIGGER = "failtranslation";

const PHRASES: Partial<Record<Language, string>>[] = phrases;

function normalizePhrase(phrase: string): string {
  return normalizeSearchText(phrase)
    .replace(/[.,!?¡¿。、]/g, "")
    .trim();
}

function findTranslation(sentence: string, source: Language, target: Language): string | undefined {
  const key = normalizePhrase(sentence);
  return PHRASES.find((phrase) => normalizePhrase(phrase[source] ?? "") === key)?.[target];
}

/** A `Translator` for machines without the models. It marks a text unless it knows every sentence of it. */
export function createPhrasebookTranslator(): Translator {
  return {
    async translate(template, source, target) {
      if (template.includes(FAILURE_TRIGGER)) throw new Error(`template contains ${FAILURE_TRIGGER}`);
      let isKnown = true;
      const translation = await translateBySentence(template, async (sentences) => {
        const translations = sentences.flatMap((sentence) => findTranslation(sentence, source, target) ?? []);
        isKnown = translations.length === sentences.length;
        return translations;
      });
      return isKnown ? translation : `[stand-in ${target}] ${template}`;
    },
  };
}
