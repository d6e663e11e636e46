import type { Translator } from "@hatchport/functions/translation";

/** A text that contains this word makes the phrasebook fail. */
export const FAILURE_TRIGGER = "failtranslation";

const PHRASES: Record<string, string>[] = [
  { en: "Is she eating?", de: "Frisst sie?", es: "¿Está comiendo?" },
];

export function createDevTranslator(): Translator {
  return {
    async translate(text, sourceLanguage, targetLanguage) {
      if (text.includes(FAILURE_TRIGGER)) throw new Error(`text contains ${FAILURE_TRIGGER}`);
      const phrase = PHRASES.find((entry) => entry[sourceLanguage] === text);
      return phrase?.[targetLanguage] ?? `[stand-in ${targetLanguage}] ${text}`;
    },
  };
}

export function describeDevTranslator(): string {
  return "phrasebook stand-in";
}
