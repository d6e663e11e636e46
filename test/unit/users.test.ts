import {
  buildSearchPrefixes,
  getCountryName,
  matchLanguage,
  signInSchema,
  toSearchPrefix,
} from "@hatchport/domain";
import { afterEach, expect, test, vi } from "vitest";

import { readFirebaseOptions } from "@/config/firebaseOptions";

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

test.each([
  ["Jürgen Müller", "JURG"],
  ["Jürgen Müller", "muller"],
  ["Jürgen Müller", " jurgen  m"],
  ["Łukasz Weiß", "lukasz weiss"],
  ["Anne-Sophie", "sophie"],
  ["佐藤はると", "はると"],
  ["ＡＢＣ Reptiles", "abc"],
  ["The Extraordinary Ball Python Company", "the extraordinary ball python company"],
])("%s is found by %j", (displayName, searchText) => {
  expect(buildSearchPrefixes(displayName)).toContain(toSearchPrefix(searchText));
});

test.each([
  [["de-AT"], "de"],
  [["zh-Hans-CN"], "zh-Hans"],
  [["sv-SE", "fr-CA"], "fr"],
  [["sv-SE"], "en"],
])("device languages %j select %s", (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});

test("country names need no Intl.DisplayNames", () => {
  vi.stubGlobal("Intl", {});

  expect(getCountryName("DE", "ja")).toBe("ドイツ");
});

test("an e-mail address is accepted with surrounding spaces and capitals", () => {
  expect(signInSchema.parse({ email: " Ana@Example.com ", password: "x" }).email).toBe("ana@example.com");
});

test("missing Firebase settings are named", () => {
  vi.stubEnv("EXPO_PUBLIC_FIREBASE_PROJECT_ID", "project");

  expect(readFirebaseOptions).toThrow("EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID");
});
