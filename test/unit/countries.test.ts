import { getCountryName, getCountryNames } from "@hatchport/domain";
import { expect, test } from "vitest";

test.each([
  ["DE", "nl", "Duitsland"],
  ["US", "en", "United States"],
  ["DE", "ja", "ドイツ"],
] as const)("%s is shown in %s as %s", (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

test("a country keeps its formal name and abbreviations for the search", () => {
  expect(getCountryNames("US", "en")).toEqual(expect.arrayContaining(["United States of America", "USA"]));
});
