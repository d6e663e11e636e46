import { MAX_CAPTION_LENGTH } from "@hatchport/domain";

/** A word, or one Chinese or Japanese character, with the white space after it. */
const TOKEN_PATTERN = /(?:[\u3001-\u9fff\uff00-\uffef]|[^\s\u3001-\u9fff\uff00-\uffef]{1,60})\s?/gu;
const PUNCTUATION_PATTERN = /[\s.,!?;:¿¡]/g;
/** How far a revision ("two hundred fifty" to "250") may move a token, nearest first. */
const REVISION_SHIFTS = [0, -1, 1, -2, 2, -3, 3];

export function splitTranscript(transcript: string): string[] {
  return transcript.match(TOKEN_PATTERN) ?? [];
}

function normalizeToken(token = ""): string {
  return token.toLowerCase().replace(PUNCTUATION_PATTERN, "");
}

/** Some recognizers begin a new transcript without a final result for the previous one. */
export function isNewUtterance(previousTokens: string[], tokens: string[]): boolean {
  const words = new Set(tokens.map(normalizeToken));
  const keptCount = previousTokens.filter((token) => words.has(normalizeToken(token))).length;
  return keptCount < previousTokens.length / 2;
}

/** Returns the index in the revised `tokens` of the first token that follows `emittedTokens`. */
export function findResumeIndex(emittedTokens: string[], tokens: string[]): number {
  if (emittedTokens.length === 0) return 0;
  const lastWord = normalizeToken(emittedTokens.at(-1));
  const candidates = REVISION_SHIFTS.map((shift) => emittedTokens.length + shift);
  return candidates.find((index) => normalizeToken(tokens[index - 1]) === lastWord) ?? emittedTokens.length;
}

/** Joins `tokens` into texts of at most `MAX_CAPTION_LENGTH` characters. */
export function joinIntoCaptions(tokens: string[]): string[] {
  const texts = [""];
  for (const token of tokens) {
    if (texts[texts.length - 1].length + token.length > MAX_CAPTION_LENGTH) texts.push("");
    texts[texts.length - 1] += token;
  }
  return texts.map((text) => text.trim()).filter(Boolean);
}
