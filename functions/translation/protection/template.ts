import { PLACEHOLDER_PATTERN } from "../translator";
import { findSpans, mergeSpans, type TextSpan } from "./textSpan";

export interface ProtectedText {
  /** The text with `{index}` in place of each piece. */
  template: string;
  pieces: string[];
}

/** An engine rightly writes "two" or "March" with digits in Japanese. A larger number is taken as invented. */
const MAX_ENGINE_NUMBER = 12;
const PLACEHOLDER_OR_NUMBER = /\{\d+\}|\d+/g;
const DIGIT_GROUP_SEPARATOR = /^(?: *|[.,])$/;
const ENDS_WITH_LINK = /(?:https?:\/\/|www\.)[!-~]*$/i;
const PLACEHOLDER_BEFORE_LINK_CHARACTER = /\{(\d+)\}(?=[.,;:!?]*[\p{sc=Latin}\d'/-])/gu;

export function createTemplate(text: string, spans: TextSpan[]): ProtectedText {
  const pieces: string[] = [];
  let template = "";
  let offset = 0;
  for (const { start, end } of mergeSpans(text, spans)) {
    template += `${text.slice(offset, start)}{${pieces.length}}`;
    pieces.push(text.slice(start, end));
    offset = end;
  }
  return { template: template + text.slice(offset), pieces };
}

function fillTemplate({ template, pieces }: ProtectedText): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, index: string) => pieces[Number(index)]);
}

/** Text that the engine attaches to a link, as in `{0}-Seite`, would become part of it. */
function detachLinks({ template, pieces }: ProtectedText): ProtectedText {
  const detachedTemplate = template.replace(
    PLACEHOLDER_BEFORE_LINK_CHARACTER,
    (placeholder, index: string) =>
      ENDS_WITH_LINK.test(pieces[Number(index)]) ? `${placeholder} ` : placeholder,
  );
  return { template: detachedTemplate, pieces };
}

function assertEachPieceOnce({ template, pieces }: ProtectedText): void {
  const indexes = Array.from(template.matchAll(PLACEHOLDER_PATTERN), (match) => Number(match[1]));
  indexes.sort((first, second) => first - second);
  if (indexes.length !== pieces.length || indexes.some((value, index) => value !== index)) {
    throw new Error(`Expected each of ${pieces.length} placeholders once, received [${indexes.join(", ")}]`);
  }
}

function assertNoInventedNumber({ template }: ProtectedText): void {
  const engineText = template.replace(PLACEHOLDER_PATTERN, " ").normalize("NFKC");
  for (const [number] of engineText.matchAll(/\d+(?:[.,]\d+)*/g)) {
    if (/\D/.test(number) || Number(number) > MAX_ENGINE_NUMBER) {
      throw new Error("The translation contains a number that is not in the source");
    }
  }
}

/** "2 for 500" must not become "2 500" or "2,500". */
function assertNoJoinedNumbers({ template, pieces }: ProtectedText): void {
  const tokens = findSpans(template, PLACEHOLDER_OR_NUMBER).map((span) => ({
    ...span,
    text: fillTemplate({ template: template.slice(span.start, span.end), pieces }),
  }));
  for (let index = 1; index < tokens.length; index++) {
    const [left, right] = [tokens[index - 1], tokens[index]];
    const gap = template.slice(left.end, right.start);
    if (/\d$/.test(left.text) && DIGIT_GROUP_SEPARATOR.test(gap) && /^\d/.test(right.text)) {
      throw new Error(`The translation joins two numbers at offset ${left.end}`);
    }
  }
}

/** Puts the pieces back into a translated template. Throws if the result could show a wrong figure. */
export function restorePieces(translation: ProtectedText): string {
  if (translation.template.trim() === "") throw new Error("The translation is empty");
  assertEachPieceOnce(translation);
  assertNoInventedNumber(translation);
  assertNoJoinedNumbers(translation);
  return fillTemplate(detachLinks(translation));
}
