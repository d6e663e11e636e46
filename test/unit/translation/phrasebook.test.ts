import { createPhrasebookTranslator, FAILURE_TRIGGER } from "@hatchport/dev/translation/phrasebook";
import phrases from "@hatchport/dev/translation/phrases.json";
import type { Language } from "@hatchport/domain";
import { translateText } from "@hatchport/functions/translation";
import { expect, test, vi } from "vitest";

vi.mock("firebase-functions/logger");

function translateWithPhrasebook(text: string, senderLanguage: Language, target: Language) {
  return translateText(createPhrasebookTranslator(), { text, senderLanguage, targetLanguages: [target] });
}

test("known sentences are translated around their protected pieces", async () => {
  const { translations } = await translateWithPhrasebook(
    "is she eating\nShe weighs 450 g. Thank you! 🙂",
    "en",
    "de",
  );

  expect(translations.de).toBe("Frisst sie?\nSie wiegt 450 g. Danke! 🙂");
});

test("a text with an unknown sentence is marked as stand-in output", async () => {
  const { translations } = await translateWithPhrasebook("Hello! The box costs 5 €.", "en", "de");

  expect(translations.de).toBe("[stand-in de] Hello! The box costs 5 €.");
});

test("the failure trigger fails the translation", async () => {
  const { translationFailed } = await translateWithPhrasebook(`Hello ${FAILURE_TRIGGER}`, "en", "de");

  expect(translationFailed).toBe(true);
});

test.each(phrases)("$en is recognised in every language", async (phrase) => {
  for (const [language, template] of Object.entries(phrase)) {
    const target = language === "ja" ? "en" : "ja";
    const fillPlaceholders = (text: string) => text.replace("{0}", "Mojave").replace("{1}", "450 g");

    const { translations } = await translateWithPhrasebook(
      fillPlaceholders(template),
      language as Language,
      target,
    );

    expect(translations[target], template).toBe(fillPlaceholders(phrase[target]));
  }
});
