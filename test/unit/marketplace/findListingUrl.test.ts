import { findListingUrl } from "@hatchport/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

const PATH = "/us/c/reptiles/pythons/ball-pythons/123456";
const LISTING_URL = `https://www.morphmarket.com${PATH}`;

test.each([
  LISTING_URL,
  `  ${LISTING_URL}\n`,
  `Look at this one: ${LISTING_URL}.`,
  `(${LISTING_URL})`,
  `<${LISTING_URL}>`,
  `„${LISTING_URL}“`,
  `«${LISTING_URL}»`,
  `请看${LISTING_URL}。谢谢`,
  `これ${LISTING_URL}です`,
  `${LISTING_URL}🐍`,
  `Link:${LISTING_URL}`,
  `${LISTING_URL}?utm_source=share#photos`,
  `www.morphmarket.com${PATH}`,
  `http://www.morphmarket.com${PATH}`,
  `HTTPS://WWW.MorphMarket.com${PATH}`,
  `https://other.test/page and ${LISTING_URL}`,
])("finds the listing in %j", (text) => {
  expect(findListingUrl(text)).toBe(LISTING_URL);
});

test.each([
  `https://morphmarket.com${PATH}`,
  `${LISTING_URL}/`,
  "https://www.morphmarket.com/eu/c/amphibians/77",
])("keeps %s unchanged", (url) => {
  expect(findListingUrl(url)).toBe(url);
});

test.each([
  "",
  "Is she eating?",
  `https://morphmarket.com@other.test${PATH}`,
  `morphmarket.com@other.test${PATH}`,
  `https://morphmarket.com.other.test${PATH}`,
  `https://morphmarket.com\\@other.test${PATH}`,
  `https://user@morphmarket.com${PATH}`,
  `https://notmorphmarket.com${PATH}`,
  `https://not-morphmarket.com${PATH}`,
  `https://m\u043erphmarket.com${PATH}`,
  `https://morphmarket.com:8443${PATH}`,
  `https://other.test/morphmarket.com${PATH}`,
  `https://other.test/?next=${LISTING_URL}`,
  `ftp://morphmarket.com${PATH}`,
  `${LISTING_URL}abc`,
  `${LISTING_URL}/edit`,
  "https://www.morphmarket.com/us/c/../../stores/1",
  "https://www.morphmarket.com/us/c/reptiles/pythons/ball-pythons",
  "https://www.morphmarket.com/us/c/reptiles/pythons/ball-pythons?page=2",
  "https://www.morphmarket.com/us/c/reptiles/pythons/ball-pythons/gene/clown",
  "https://www.morphmarket.com/us/search?q=123456",
  "https://www.morphmarket.com/stores/123456",
])("finds no listing in %j", (text) => {
  expect(findListingUrl(text)).toBeNull();
});

test("no edit of a link gives an address outside the marketplace", () => {
  const insertion = fc.oneof(
    fc.string(),
    fc.constantFrom("@other.test", ".other.test", ":1", "\\", "#", "。", "%2f"),
  );
  const property = fc.property(fc.nat(LISTING_URL.length), insertion, (offset, inserted) => {
    const url = findListingUrl(LISTING_URL.slice(0, offset) + inserted + LISTING_URL.slice(offset));
    return url === null || /^https:\/\/(www\.)?morphmarket\.com$/.test(new URL(url).origin);
  });

  fc.assert(property, { seed: 178, numRuns: 1000 });
});
