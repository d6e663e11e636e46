import { parseListingPage } from "@hatchport/functions/marketplace/parseListingPage";
import { expect, test } from "vitest";

const CATEGORY_URL = "https://www.morphmarket.com/us/c/reptiles/pythons/ball-pythons";
const LISTING_URL = `${CATEGORY_URL}/123456`;
const PRODUCT = { "@type": "Product", name: "Pastel Clown" };

function renderJsonLd(data: unknown): string {
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}

function renderMetaTags(tags: Record<string, string>): string {
  return Object.entries(tags)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join("");
}

test("reads a JSON-LD product", () => {
  const html = renderJsonLd({
    ...PRODUCT,
    image: ["https://images.test/1.jpg"],
    offers: { price: "1250.50", priceCurrency: "EUR" },
  });

  expect(parseListingPage(html, LISTING_URL)).toEqual({
    source: "marketplace",
    url: LISTING_URL,
    title: "Pastel Clown",
    imageUrl: "https://images.test/1.jpg",
    priceMinor: 125050,
    currency: "EUR",
  });
});

test("reads a product inside @graph", () => {
  const product = { ...PRODUCT, "@type": ["Thing", "Product"], image: { url: "https://images.test/1.jpg" } };
  const html = renderJsonLd({ "@graph": [{ "@type": "Organization", name: "Store" }, null, product] });

  expect(parseListingPage(html, LISTING_URL)).toMatchObject({
    title: "Pastel Clown",
    imageUrl: "https://images.test/1.jpg",
  });
});

test("reads Open Graph when the JSON-LD is malformed", () => {
  const tags = renderMetaTags({
    "og:title": "Pied &amp; Albino",
    "product:price:amount": "300",
    "product:price:currency": "usd",
  });

  expect(parseListingPage(`<script type="application/ld+json">{</script>${tags}`, LISTING_URL)).toMatchObject(
    {
      title: "Pied & Albino",
      priceMinor: 30000,
      currency: "USD",
    },
  );
});

test("selects this listing's product among related ones", () => {
  const html = renderJsonLd([
    { ...PRODUCT, name: "Related", url: `${CATEGORY_URL}/999` },
    { ...PRODUCT, url: `${LISTING_URL}/` },
  ]);

  expect(parseListingPage(html, LISTING_URL)?.title).toBe("Pastel Clown");
});

test.each([
  ["only a title element", "<title>Just a moment...</title>"],
  ["only another listing's product", renderJsonLd({ ...PRODUCT, url: `${CATEGORY_URL}/999` })],
])("a page with %s has no preview", (_description, html) => {
  expect(parseListingPage(html, LISTING_URL)).toBeUndefined();
});

test.each([
  [19.99, "USD", 1999],
  ["25000.00", "JPY", 25000],
  ["1,250.00", "USD", 125000],
  [0, "USD", undefined],
  ["inquire", "USD", undefined],
  [-5, "USD", undefined],
  [100, "COINS", undefined],
  [100, undefined, undefined],
])("the price %j %s gives priceMinor=%s", (price, priceCurrency, expected) => {
  const preview = parseListingPage(
    renderJsonLd({ ...PRODUCT, offers: [{ price, priceCurrency }] }),
    LISTING_URL,
  );

  expect([preview?.title, preview?.priceMinor]).toEqual(["Pastel Clown", expected]);
});

test.each([
  "javascript:alert(1)",
  "file:///photo.jpg",
  "media://deals/deal/proof",
  "data:image/svg+xml,<svg/>",
])("ignores the image %s", (image) => {
  expect(parseListingPage(renderJsonLd({ ...PRODUCT, image }), LISTING_URL)).toHaveProperty(
    "imageUrl",
    undefined,
  );
});

test("truncates a long title between characters", () => {
  const html = renderJsonLd({ ...PRODUCT, name: "🐍".repeat(1000) });

  expect(parseListingPage(html, LISTING_URL)?.title).toBe("🐍".repeat(200));
});
