import type { Language } from "@hatchport/domain";

/** How long `translateText` waits for a `Translator`. */
export const TRANSLATION_TIMEOUT_MS = 20_000;

/** Matches a placeholder such as `{0}` and captures its index. */
export const PLACEHOLDER_PATTERN = /\{(\d+)\}/g;

/** A machine translation engine. */
export interface Translator {
  /**
   * Translates plain text in which `{0}`, `{1}`, … stand for protected pieces. The result must keep the line
   * breaks and contain each placeholder exactly once. The two languages always differ.
   */
  translate(template: string, sourceLanguage: Language, targetLanguage: Language): Promise<string>;
}
