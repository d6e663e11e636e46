import type { Appearance } from "../seed/pictures";

export interface SampleListing {
  title: string;
  price: string;
  currency: string;
  format: "jsonLd" | "openGraph";
  appearance: Appearance;
}

/** The listing number whose page is a bot challenge. */
export const CHALLENGE_LISTING_NUMBER = "403";

/** Invented listings, by the number that ends their address. */
export const SAMPLE_LISTINGS = new Map<string, SampleListing>([
  [
    "123456",
    {
      title: "Enchi Fire het Clown Ball Python, 2026 female",
      price: "425.00",
      currency: "USD",
      format: "jsonLd",
      appearance: { body: "snake", pattern: "blotches", groundColor: 0x4a2a14, patternColor: 0xf2a93b },
    },
  ],
  [
    "234567",
    {
      title: "Tangerine Leopard Gecko, adult male",
      price: "140.00",
      currency: "EUR",
      format: "openGraph",
      appearance: { body: "gecko", pattern: "spots", groundColor: 0xff8f2b, patternColor: 0x5a2f14 },
    },
  ],
]);
