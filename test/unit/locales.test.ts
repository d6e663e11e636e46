import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { DEFAULT_LANGUAGE, LANGUAGE_CODES, type Language } from "@hatchport/domain";
import { describe, expect, test } from "vitest";

const LOCALES_DIRECTORY = path.join(__dirname, "../../mobile/locales");
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(tree: object, prefix = ""): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTexts(language: Language) {
  return new Map(
    flattenTexts(JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), "utf8"))),
  );
}

const referenceTexts = readTexts(DEFAULT_LANGUAGE);

/** Returns the reference keys, with each plural key in every plural form of `language`. */
function getExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...referenceTexts.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return new Set(keys);
}

function getPlaceholders(key: string, text: string) {
  const placeholders = new Set(text.match(/\{\{.*?\}\}/g));
  // A singular can spell out its count: "one animal".
  if (key.endsWith("_one")) placeholders.delete("{{count}}");
  return [...placeholders].sort().join(" ");
}

test("the locale files are those of the language table", () => {
  expect(readdirSync(LOCALES_DIRECTORY).sort()).toEqual(LANGUAGE_CODES.map((code) => `${code}.json`).sort());
});

describe.each(LANGUAGE_CODES)("%s.json", (language) => {
  const texts = readTexts(language);
  const expectedKeys = getExpectedKeys(language);

  test("has no missing key or plural form", () => {
    expect([...expectedKeys].filter((key) => !texts.has(key))).toEqual([]);
  });

  test("has no extra key or plural form", () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  test("has no empty text", () => {
    expect([...texts].filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test("has the placeholders of the English text", () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const referenceText =
        referenceTexts.get(key) ?? referenceTexts.get(key.replace(PLURAL_SUFFIX, "_other"));
      return (
        referenceText !== undefined && getPlaceholders(key, text) !== getPlaceholders(key, referenceText)
      );
    });

    expect(mismatches).toEqual([]);
  });
});
