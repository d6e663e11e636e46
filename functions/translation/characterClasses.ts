/** Regular expression source for the inside of a character class: Han, kana and the kana length mark. */
export const CJK_LETTERS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;

/** Word boundaries that, unlike `\b`, count accented letters as part of a word. */
export const WORD_START = String.raw`(?<![\p{sc=Latin}\p{N}])`;
export const WORD_END = String.raw`(?![\p{sc=Latin}\p{N}])`;
