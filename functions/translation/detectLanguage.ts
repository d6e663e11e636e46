import { LANGUAGE_CODES, matchLanguage, type Language } from "@hatchport/domain";

import { CJK_LETTERS } from "./characterClasses";
import { isClearlyEnglish } from "./englishWords";

const SAMPLE_LENGTH = 200;
/** How many times the score of the sender's language another language needs. */
const MIN_SCORE_RATIO = 2;
/** How many more words must favour another language than favour the sender's. */
const MIN_WORD_MARGIN = 3;
/** Japanese has short phrases of only Han characters, such as 了解 and 入金確認済. */
const MAX_JAPANESE_LENGTH_WITHOUT_KANA = 6;

const CJK_LANGUAGES: Language[] = ["ja", "zh-Hans"];
const CJK_LETTER = new RegExp(`[${CJK_LETTERS}]`, "gu");
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

function detectCjkLanguage(letters: string[], senderLanguage: Language): Language {
  if (letters.some((letter) => KANA.test(letter))) return "ja";
  return senderLanguage === "ja" && letters.length <= MAX_JAPANESE_LENGTH_WITHOUT_KANA ? "ja" : "zh-Hans";
}

function getIsoCode(language: Language): string {
  return new Intl.Locale(language).language;
}

async function detectAlphabeticLanguage(words: string[], assumedLanguage: Language): Promise<Language> {
  if (isClearlyEnglish(words)) return "en";
  if (words.length < MIN_WORD_MARGIN) return assumedLanguage;

  // The detector builds its tables on import, which functions that do not translate should not pay for.
  const { detectAll, supportedLanguages, toISO3 } = await import("tinyld/light");
  if (!supportedLanguages.includes(toISO3(getIsoCode(assumedLanguage)))) return assumedLanguage;
  const only = LANGUAGE_CODES.map(getIsoCode);

  /** Returns the score of each plausible language, the highest first. */
  function scoreLanguages(text: string): Map<Language, number> {
    return new Map(detectAll(text, { only }).map(({ lang, accuracy }) => [matchLanguage([lang]), accuracy]));
  }

  const scores = scoreLanguages(words.join(" "));
  const [candidate, candidateScore] = [...scores].at(0) ?? [assumedLanguage, 0];
  if (candidateScore <= MIN_SCORE_RATIO * (scores.get(assumedLanguage) ?? 0)) return assumedLanguage;

  // One foreign name can decide the score of a whole text, so the single words must agree.
  let wordMargin = 0;
  for (const wordScores of [...new Set(words)].map(scoreLanguages)) {
    wordMargin += Math.sign((wordScores.get(candidate) ?? 0) - (wordScores.get(assumedLanguage) ?? 0));
  }
  return wordMargin >= MIN_WORD_MARGIN ? candidate : assumedLanguage;
}

/** Returns `senderLanguage`, unless `text` is clearly in another supported language. */
export async function detectLanguage(text: string, senderLanguage: Language): Promise<Language> {
  const sample = text.replace(/[^\p{L}\p{M}'’]+/gu, " ").slice(0, SAMPLE_LENGTH);
  const cjkLetters = sample.match(CJK_LETTER) ?? [];
  const words = sample.replace(CJK_LETTER, " ").match(/\p{L}\S*/gu) ?? [];
  if (cjkLetters.length > words.length) return detectCjkLanguage(cjkLetters, senderLanguage);
  if (words.length === 0) return senderLanguage;

  const lacksSenderScript = CJK_LANGUAGES.includes(senderLanguage) && cjkLetters.length === 0;
  return detectAlphabeticLanguage(words, lacksSenderScript ? "en" : senderLanguage);
}
