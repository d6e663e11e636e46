const FULL_WIDTH_SENTENCE_GAP = /(?<=[。！？]) /g;

/** The engine cuts a sentence at 128 tokens, even inside a word, so longer ones are split before it. */
const MAX_SENTENCE_LENGTH = 200;

/** Where a long sentence can end, best first. A full stop before a lower-case word is common in chat. */
const SPLIT_POINTS = ["$", "[.;] ", "(?:, |[、，；])", String.raw`\s`, String.raw`(?<!\{\d*)`];
const SENTENCE_PART = new RegExp(
  SPLIT_POINTS.map((splitPoint) => `.{1,${MAX_SENTENCE_LENGTH}}${splitPoint}`).join("|"),
  "gsu",
);

function splitSentences(line: string, segmenter: Intl.Segmenter): string[] {
  // The segmenter would attach the brace in `。{0}` to the sentence before it.
  const segments = [...segmenter.segment(line.replace(/[{}]/g, "0"))];
  return segments
    .flatMap(({ index, segment }) => line.slice(index, index + segment.length).match(SENTENCE_PART) ?? [])
    .map((sentence) => sentence.trim());
}

export function hasWords(template: string): boolean {
  return /\p{L}/u.test(template);
}

/**
 * Passes the sentences of `template` that have words to `translateBatch`, which returns one translation for
 * each. Line breaks, indentation and the other sentences stay as they are.
 */
export async function translateBySentence(
  template: string,
  translateBatch: (sentences: string[]) => Promise<string[]>,
): Promise<string> {
  const segmenter = new Intl.Segmenter("und", { granularity: "sentence" });
  const lines = template.split("\n").map((text) => ({ text, sentences: splitSentences(text, segmenter) }));
  const batch = [...new Set(lines.flatMap(({ sentences }) => sentences))].filter(hasWords);
  const results = await translateBatch(batch);
  const translations = new Map(batch.map((sentence, index) => [sentence, results[index]]));

  const translatedLines = lines.map(({ text, sentences }) => {
    const translation = sentences.map((sentence) => translations.get(sentence) ?? sentence).join(" ");
    return text.replace(text.trim(), () => translation.replace(FULL_WIDTH_SENTENCE_GAP, ""));
  });
  return translatedLines.join("\n");
}
