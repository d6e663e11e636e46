import { LANGUAGE_CODES } from "@hatchport/domain";
import { translateText } from "@hatchport/functions/translation";
import { prepareText } from "@hatchport/functions/translation/prepareText";
import { describe, expect, test } from "vitest";

import { CORPUS } from "../../support/translation/corpus";
import { rewriteLetters, REWRITING_TRANSLATOR } from "../../support/translation/fakeTranslators";

test("the corpus has at least 200 messages and covers ten languages", () => {
  expect(CORPUS.length).toBeGreaterThanOrEqual(200);
  expect(new Set(CORPUS.map(({ language }) => language)).size).toBeGreaterThanOrEqual(10);
});

describe.each(CORPUS)("$language: $text", ({ language, text, labelledText }) => {
  // The labels alternate, so the parts at odd indexes are the protected pieces.
  const parts = labelledText.split(/[⟦⟧]/);

  test("keeps its protected pieces and leaves every other word to the engine", async () => {
    const target = LANGUAGE_CODES.find((code) => code !== language)!;
    const expected = parts.map((part, index) => (index % 2 === 1 ? part : rewriteLetters(part))).join("");

    const result = await translateText(REWRITING_TRANSLATOR, {
      text,
      senderLanguage: language,
      targetLanguages: [target],
    });

    expect(result).toEqual({
      sourceLang: language,
      translations: { [target]: expected },
      translationFailed: false,
    });
  });

  test("has no piece split over several placeholders, which an engine could reorder", async () => {
    const { pieces } = await prepareText(text, language);

    const splitPieces = parts.filter(
      (part, index) => index % 2 === 1 && !pieces.some((piece) => piece.includes(part)),
    );

    expect(splitPieces).toEqual([]);
  });
});
