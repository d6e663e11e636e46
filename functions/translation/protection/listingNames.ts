import { CJK_LETTERS } from "../characterClasses";
import { MORPH_NAMES } from "./morphGlossary";

/** The morph names on the listings of one conversation. Those in Latin script are in lower case. */
export interface ListingNames {
  latinNames: Set<string>;
  /** Each capitalised word. It may be a name, or only part of one, as "Snake" is of "Snake Eye". */
  latinWords: Set<string>;
  cjkNames: Set<string>;
}

export const LATIN_WORD_PATTERN = /\p{sc=Latin}+/gu;
const CAPITALISED_WORD_PATTERN = /\p{Lu}\p{sc=Latin}{2,}/gu;
const CJK_NAME_PATTERN = new RegExp(`[${CJK_LETTERS}]{2,}`, "gu");
const TRAIT_SEPARATOR = /[,;/+()%\d]|\b(?:x|het|pos|poss)\b/;

/** Returns the whole trait, its glossary names and the rest: `sunrise pastel`, `pastel` and `sunrise`. */
function getTraitNames(trait: string): string[] {
  const words: string[] = trait.match(LATIN_WORD_PATTERN) ?? [];
  const glossaryWords = words.filter((word) => MORPH_NAMES.has(word));
  const otherWords = words.filter((word) => !MORPH_NAMES.has(word));
  return [words.join(" "), ...glossaryWords, otherWords.join(" ")];
}

/** Reads the free-text morph fields of listings, such as `Sunrise Pastel 66% het Night Owl`. */
export function parseListingNames(listingMorphs: string[]): ListingNames {
  const text = listingMorphs.join(",");
  return {
    latinNames: new Set(text.toLowerCase().split(TRAIT_SEPARATOR).flatMap(getTraitNames)),
    latinWords: new Set(text.match(CAPITALISED_WORD_PATTERN)?.map((word) => word.toLowerCase())),
    cjkNames: new Set(text.match(CJK_NAME_PATTERN)),
  };
}
