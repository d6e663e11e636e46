import { LANGUAGE_CODES, type Language } from "@hatchport/domain";
import { translateText, type Translator } from "@hatchport/functions/translation";
import { TRANSLATION_TIMEOUT_MS } from "@hatchport/functions/translation/translator";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { createFixedTranslator, REWRITING_TRANSLATOR } from "../../support/translation/fakeTranslators";

vi.mock("firebase-functions/logger");
afterEach(() => vi.useRealTimers());

const FAILED_RESULT = { sourceLang: "en", translations: {}, translationFailed: true };

function translateIntoGerman(translator: Translator, text: string) {
  return translateText(translator, { text, senderLanguage: "en", targetLanguages: ["de"] });
}

test.each(LANGUAGE_CODES)(
  "a text of only protected pieces from a %s sender is unchanged",
  async (senderLanguage) => {
    const text = "1.2 Pastel 66% het Clown, €1.250,50";
    const translate = vi.fn();

    const result = await translateText(
      { translate },
      { text, senderLanguage, targetLanguages: LANGUAGE_CODES },
    );

    expect(result.sourceLang).toBe(senderLanguage);
    expect(Object.values(result.translations)).toEqual(Array(LANGUAGE_CODES.length - 1).fill(text));
    expect(translate).not.toHaveBeenCalled();
  },
);

test("a link directly after Chinese text is unchanged", async () => {
  const link = "https://www.morphmarket.com/us/c/reptiles/123?a=1&b=2";

  const { translations } = await translateText(REWRITING_TRANSLATOR, {
    text: `请看${link}`,
    senderLanguage: "zh-Hans",
    targetLanguages: ["en"],
  });

  expect(translations.en).toBe(`жж${link}`);
});

test("text that the engine attaches to a link does not become part of it", async () => {
  const result = await translateIntoGerman(
    createFixedTranslator("Siehe die {0}-Seite"),
    "See https://example.com/a",
  );

  expect(result.translations.de).toBe("Siehe die https://example.com/a -Seite");
});

test("an unsupported sender language is treated as the default language", async () => {
  const result = await translateText(REWRITING_TRANSLATOR, {
    text: "lorem ipsum dolor",
    senderLanguage: "xx-ABC" as Language,
    targetLanguages: ["de"],
  });

  expect(result).toMatchObject({ sourceLang: "en", translationFailed: false });
});

test("a text with more than ten pieces keeps all of them", async () => {
  const prices = Array.from({ length: 25 }, (_, index) => `${100 + index} €`);

  const result = await translateIntoGerman(REWRITING_TRANSLATOR, prices.join(" or "));

  expect(result.translations.de).toBe(prices.join(" жж "));
});

test("the engine can reorder pieces", async () => {
  const result = await translateIntoGerman(
    createFixedTranslator("Für {1} gebe ich {0} ab"),
    "I sell 2 for 500",
  );

  expect(result.translations.de).toBe("Für 500 gebe ich 2 ab");
});

test("the engine can write a small count with a digit", async () => {
  const result = await translateIntoGerman(createFixedTranslator("Ich habe 2 Tiere"), "I have two animals");

  expect(result.translations.de).toBe("Ich habe 2 Tiere");
});

test.each([
  ["drops a piece", "Ich verkaufe {0}"],
  ["repeats a piece", "Ich verkaufe {0} für {1} oder {1}"],
  ["replaces one piece with another", "Ich verkaufe {1} für {1}"],
  ["adds a placeholder", "Ich verkaufe {0} für {1} und {2}"],
  ["breaks a placeholder", "Ich verkaufe {0} für { 1 }"],
  ["appends a digit to a piece", "Ich verkaufe {0} für {1}0"],
  ["appends decimals to a piece", "Ich verkaufe {0} für {1},5"],
  ["puts two figures side by side", "Ich verkaufe {0} {1}"],
  ["joins two figures with a comma", "Ich verkaufe {0},{1}"],
  ["invents a price", "Ich verkaufe {0} für {1} oder 400 Euro"],
])("the translation fails when the engine %s", async (_fault, output) => {
  expect(await translateIntoGerman(createFixedTranslator(output), "I sell 2 for 500")).toEqual(FAILED_RESULT);
});

test("the translation fails when the engine returns no text", async () => {
  expect(await translateIntoGerman(createFixedTranslator(" "), "Is she eating?")).toEqual(FAILED_RESULT);
});

test("the translation fails when the engine does not answer in time", async () => {
  vi.useFakeTimers();
  const result = translateIntoGerman({ translate: () => new Promise(() => {}) }, "Is she eating?");

  await vi.advanceTimersByTimeAsync(TRANSLATION_TIMEOUT_MS);

  expect(await result).toEqual(FAILED_RESULT);
});

test("an engine error for one language keeps the other languages", async () => {
  const translator: Translator = {
    async translate(_template, _source, target) {
      if (target === "de") throw new Error("No model");
      return "¿Come?";
    },
  };

  const result = await translateText(translator, {
    text: "Is she eating?",
    senderLanguage: "en",
    targetLanguages: ["de", "es"],
  });

  expect(result).toEqual({ sourceLang: "en", translations: { es: "¿Come?" }, translationFailed: true });
});

test("any text comes back exactly from an engine that changes nothing", async () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary", maxLength: 4 }),
    fc.constantFrom(
      ..." \n{}$&<.,-/%@0125€请は🐍",
      "    ",
      "{0}",
      "het",
      "Clown",
      "super",
      "http://",
      "word",
    ),
  );
  const texts = fc.array(fragment, { maxLength: 80, size: "max" }).map((fragments) => fragments.join(""));
  const translator: Translator = { translate: async (template) => template };

  await fc.assert(
    fc.asyncProperty(texts, fc.constantFrom(...LANGUAGE_CODES), async (text, senderLanguage) => {
      const result = await translateText(translator, { text, senderLanguage, targetLanguages: ["en", "de"] });

      expect(new Set(Object.values(result.translations))).toEqual(new Set([text]));
    }),
    { seed: 4, numRuns: 1000 },
  );
});
