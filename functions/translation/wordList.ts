/** Splits a list whose entries are separated by commas or line breaks. */
export function parseWordList(list: string): string[] {
  return list
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Returns regular expression source that matches any entry of `list`, the longest first. */
export function buildAlternation(list: string): string {
  const entries = parseWordList(list).sort((first, second) => second.length - first.length);
  return `(?:${entries.join("|")})`;
}
