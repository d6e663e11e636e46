import { CJK_LETTERS, WORD_END } from "../characterClasses";
import { FIGURE_PATTERNS } from "./figurePatterns";
import { LATIN_NAME_PATTERNS } from "./latinNames";
import { MORPH_ABBREVIATION_PATTERN } from "./morphGlossary";
import { findSpans, type TextSpan } from "./textSpan";

// Chinese and Japanese put no space after a link, so their letters end it unless they start a path segment.
const LINK_TERMINATORS = String.raw`\s<>"“”«»${CJK_LETTERS}\u3000-\u303f\uff00-\uffef`;
const CJK_PATH_SEGMENT = String.raw`(?<=[/=#])[\p{sc=Han}\p{sc=Katakana}ー]+`;
const LINK_TAIL = String.raw`(?:[^${LINK_TERMINATORS}]|${CJK_PATH_SEGMENT})*(?<![.,;:!?])`;
const HOST_LABELS = String.raw`(?:[\p{sc=Latin}\d-]{1,63}\.){1,6}`;
const ADDRESS_START = String.raw`(?<![\p{sc=Latin}\d_+-])`;

const ADDRESS_PATTERNS = [
  new RegExp(String.raw`(?:https?://|www\.)${LINK_TAIL}`, "giu"),
  new RegExp(`${ADDRESS_START}${HOST_LABELS}[a-z]{2,24}/${LINK_TAIL}`, "gu"),
  new RegExp(`${ADDRESS_START}${HOST_LABELS}(?:com|net|org|info|shop|store|[a-z]{2})${WORD_END}`, "gu"),
  // An e-mail address, or a handle such as `@sato_geckos`.
  new RegExp(
    String.raw`${ADDRESS_START}[\p{sc=Latin}\d_.'+-]{0,64}@[\p{sc=Latin}\d_.-]*[\p{sc=Latin}\d_]`,
    "gu",
  ),
];

/** References with groups of only letters, which the figure patterns would miss. */
const REFERENCE_PATTERNS = [
  // IBAN, in upper case or with a lower-case bank code.
  /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){2,7}(?: ?[A-Z\d]{1,3})?\b/g,
  /\b[a-z]{2}\d{2} [a-z]{4}(?= \d)/gi,
  // BIC after its label.
  /\b(?:BIC|SWIFT):? ?[A-Z]{6}[A-Z\d]{2,5}\b/g,
  // Postal tracking number: `RR 123 456 785 DE`.
  /\b[A-Z]{2}(?: ?\d){9} ?[A-Z]{2}\b/g,
  // Animal or permit id: `BP-24-017-F`.
  /\b(?:[A-Z]{1,6}[-/]){1,3}\d[A-Z\d]*(?:[-/][A-Z\d]+\b)*/g,
];

/** Emoji, symbols and control characters are outside the models' vocabularies; braces delimit placeholders. */
const SYMBOL_PATTERN =
  /(?:[\p{Extended_Pictographic}\p{So}\p{Sc}\p{Emoji_Modifier}\u{e0020}-\u{e007f}{}]|[#*]?\ufe0f|\u200d|\u20e3|\p{Cs}|(?!\s)\p{Cc})+/gu;

const LITERAL_PATTERNS = [
  ...ADDRESS_PATTERNS,
  ...REFERENCE_PATTERNS,
  ...FIGURE_PATTERNS,
  ...LATIN_NAME_PATTERNS,
  MORPH_ABBREVIATION_PATTERN,
  SYMBOL_PATTERN,
];

/** Finds the pieces that are protected in every language and context. The spans can overlap. */
export function findLiteralSpans(text: string): TextSpan[] {
  return LITERAL_PATTERNS.flatMap((pattern) => findSpans(text, pattern));
}
