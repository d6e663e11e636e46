import type { Translator } from "@hatchport/functions/translation";

export function rewriteLetters(text: string) {
  return text.replace(/\p{L}/gu, "ж");
}

/** Replaces every letter that it is given, so only protected pieces can survive it. */
export const REWRITING_TRANSLATOR: Translator = {
  translate: async (template) => rewriteLetters(template),
};

export function createFixedTranslator(output: string): Translator {
  return { translate: async () => output };
}
