import { LATIN_WORD_PATTERN, type ListingNames } from "./listingNames";
import { HET_WORDS, MORPH_MODIFIERS, MORPH_NAMES } from "./morphGlossary";
import { findSpans, type TextSpan } from "./textSpan";

/** A word or phrase that can be part of a morph description. Whether it is depends on its context. */
export interface MorphTerm extends TextSpan {
  kind: "name" | "modifier" | "het";
  /** The term as the glossary spells it. */
  key: string;
}

const MAX_WORDS_PER_NAME = 4;

function getTermKind(key: string, listingNames: ListingNames): MorphTerm["kind"] | undefined {
  if (HET_WORDS.has(key)) return "het";
  if (MORPH_MODIFIERS.has(key)) return "modifier";
  const { latinNames, latinWords } = listingNames;
  return MORPH_NAMES.has(key) || latinNames.has(key) || latinWords.has(key) ? "name" : undefined;
}

/** Returns the longest term that starts at the first of `words`. */
function matchLongestTerm(
  text: string,
  words: TextSpan[],
  listingNames: ListingNames,
): MorphTerm | undefined {
  const { start } = words[0];
  for (const { end } of [...words].reverse()) {
    const key = text.slice(start, end).toLowerCase().replaceAll("-", " ");
    const kind = getTermKind(key, listingNames);
    if (kind) return { start, end, kind, key };
  }
  return undefined;
}

/** Finds every glossary and listing term in `text`, in order and without overlap. */
export function findMorphTerms(text: string, listingNames: ListingNames): MorphTerm[] {
  const words = findSpans(text, LATIN_WORD_PATTERN);
  const terms: MorphTerm[] = [];
  for (const [index, word] of words.entries()) {
    if (word.start < (terms.at(-1)?.end ?? 0)) continue;
    const term = matchLongestTerm(text, words.slice(index, index + MAX_WORDS_PER_NAME), listingNames);
    if (term) terms.push(term);
  }
  return terms;
}
