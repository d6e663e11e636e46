import { normalizeSearchText } from "../../common";

/** Reduces text to a lookup key that ignores case, accents, spacing, punctuation and bracketed remarks. */
export function toVocabularyKey(text: string): string {
  return normalizeSearchText(text).replace(/(?!^)[([].*?[)\]]|[\s\u200b_*:./'"?°()[\]-]/g, "");
}

/** Builds a lookup function from comma-separated synonyms for each meaning. */
export function createVocabulary<Meaning extends string>(
  synonyms: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  let meanings: Map<string, Meaning> | undefined;
  return (text) => {
    meanings ??= new Map(
      (Object.keys(synonyms) as Meaning[]).flatMap((meaning) =>
        synonyms[meaning].split(",").map((synonym) => [toVocabularyKey(synonym), meaning] as const),
      ),
    );
    // Most cells are one plain word, which needs no normalization.
    return meanings.get(text.toLowerCase()) ?? meanings.get(toVocabularyKey(text));
  };
}
