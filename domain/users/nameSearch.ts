import { normalizeSearchText } from "../common";

const MAX_PREFIX_LENGTH = 24;
const MAX_WORD_COUNT = 8;
/** One CJK character, or a run of other characters up to a separator. */
const WORD_PATTERN = /[\u3040-\u9fff]|[^\s\-_.("'\u3040-\u9fff]+/g;

/** Returns the value to look up in `User.searchPrefixes` for the typed `searchText`. */
export function toSearchPrefix(searchText: string): string {
  return [...normalizeSearchText(searchText)].slice(0, MAX_PREFIX_LENGTH).join("").trim();
}

/** Returns every prefix of `displayName` that starts at a word, since Firestore has no text search. */
export function buildSearchPrefixes(displayName: string): string[] {
  const name = normalizeSearchText(displayName);
  const prefixes = new Set<string>();
  for (const word of [...name.matchAll(WORD_PATTERN)].slice(0, MAX_WORD_COUNT)) {
    let prefix = "";
    for (const character of toSearchPrefix(name.slice(word.index))) {
      prefix += character;
      prefixes.add(prefix.trim());
    }
  }
  return [...prefixes];
}
