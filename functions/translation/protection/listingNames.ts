import { CJK_LETTERS } from "../characterClasses";

/** The morph names on the listings of one conversation. */
export interface ListingNames {
  /** Lower-case names in Latin script: each trait as a whole, and each of its capitalised words. */
  latinNames: Set<string>;
  cjkNames: Set<string>;
}

export const LATIN_WORD_PATTERN = /\p{sc=Latin}+/gu;
const CJK_NAME_PATTERN = new RegExp(`[${CJK_LETTERS}]{2,}`, "gu");
const TRAIT_SEPARATOR = /[,;/+()%\d]|\b(?:x|het|pos|poss)\b/i;
const CAPITALISED_WORD = /^\p{Lu}.{2}/u;

/** Reads the free-text morph fields of listings, such as `Sunrise Pastel 66% het Night Owl`. */
export function parseListingNames(listingMorphs: string[]): ListingNames {
  const latinNames = new Set<string>();
  for (const trait of listingMorphs.flatMap((morph) => morph.split(TRAIT_SEPARATOR))) {
    const words: string[] = trait.match(LATIN_WORD_PATTERN) ?? [];
    const names = [words.join(" "), ...words.filter((word) => CAPITALISED_WORD.test(word))];
    for (const name of names) latinNames.add(name.toLowerCase());
  }
  const cjkNames = new Set(listingMorphs.flatMap((morph) => morph.match(CJK_NAME_PATTERN) ?? []));
  return { latinNames, cjkNames };
}
