/** A range of UTF-16 offsets; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

/** Returns the span of each match of the global `pattern`. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** A gap that does not separate two pieces, as in `Pastel, 250 €` or `100 - 120`. */
const JOINING_GAP = /^(?:[\p{Zs},/+×=–-]*| x )$/u;

/** Sorts `spans` and joins those that overlap or have only a joining gap between them. */
export function mergeSpans(text: string, spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of [...spans].sort((first, second) => first.start - second.start)) {
    const previous = mergedSpans.at(-1);
    if (previous && JOINING_GAP.test(text.slice(previous.end, span.start))) {
      previous.end = Math.max(previous.end, span.end);
    } else {
      mergedSpans.push({ start: span.start, end: span.end });
    }
  }
  return mergedSpans;
}
