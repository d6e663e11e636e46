import { DEFAULT_LANGUAGE, LANGUAGE_CODES, matchLanguage, type Language } from "@hatchport/domain";

import { CJK_LETTERS } from "./characterClasses";

const SAMPLE_LENGTH = 200;
const MIN_WORD_COUNT = 3;
/** How many times the score of the sender's language another language needs. */
const MIN_SCORE_RATIO = 2;
/** Japanese has short phrases of only Han characters, such as 了解 and 入金確認済. */
const MAX_JAPANESE_LENGTH_WITHOUT_KANA = 6;

const CJK_LANGUAGES: Language[] = ["ja", "zh-Hans"];
const CJK_LETTER = new RegExp(`[${CJK_LETTERS}]`, "gu");
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const DETECTOR_OPTIONS = { only: LANGUAGE_CODES.map((code) => new Intl.Locale(code).language) };

function detectCjkLanguage(letters: string[], senderLanguage: Language): Language {
  if (letters.some((letter) => KANA.test(letter))) return "ja";
  return senderLanguage === "ja" && letters.length <= MAX_JAPANESE_LENGTH_WITHOUT_KANA ? "ja" : "zh-Hans";
}

async function detectAlphabeticLanguage(words: string[], assumedLanguage: Language): Promise<Language> {
  if (words.length < MIN_WORD_COUNT) return assumedLanguage;
  // The detector builds its tables on import, which functions that do not translate should not pay for.
  const { detectAll } = await import("tinyld");

  function getScores(text: string): Map<Language, number> {
    return new Map(
      detectAll(text, DETECTOR_OPTIONS).map(({ lang, accuracy }) => [matchLanguage([lang]), accuracy]),
    );
  }

  const scores = getScores(words.join(" "));
  const [[candidate, candidateScore] = [assumedLanguage, 0]] = scores;
  if (candidateScore <= MIN_SCORE_RATIO * (scores.get(assumedLanguage) ?? 0)) return assumedLanguage;

  // One foreign name can decide the score of a whole text, so the single words must agree.
  let voteMargin = 0;
  for (const wordScores of words.map(getScores)) {
    voteMargin += Math.sign((wordScores.get(candidate) ?? 0) - (wordScores.get(assumedLanguage) ?? 0));
  }
  return voteMargin >= 2 ? candidate : assumedLanguage;
}

/** Returns `senderLanguage`, unless `text` is clearly in another supported language. */
export async function detectLanguage(text: string, senderLanguage: Language): Promise<Language> {
  const sample = text.replace(/[^\p{L}\p{M}']+/gu, " ").slice(0, SAMPLE_LENGTH);
  const cjkLetters = sample.match(CJK_LETTER) ?? [];
  const words = sample.replace(CJK_LETTER, " ").match(/\p{L}\S*/gu) ?? [];
  if (cjkLetters.length > words.length) return detectCjkLanguage(cjkLetters, senderLanguage);

  const lacksSenderScript =
    CJK_LANGUAGES.includes(senderLanguage) && cjkLetters.length === 0 && words.length > 0;
  return detectAlphabeticLanguage(words, lacksSenderScript ? DEFAULT_LANGUAGE : senderLanguage);
}
