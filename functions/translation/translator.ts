import type { Language } from "@hatchport/domain";

/** A machine translation engine. */
export interface Translator {
  translate(text: string, sourceLanguage: Language, targetLanguage: Language): Promise<string>;
}
