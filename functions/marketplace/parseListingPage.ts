import { currencySchema, tryParseAmount, type ListingRef } from "@hatchport/domain";
import { parse } from "node-html-parser";

import { readJsonLd } from "./readJsonLd";
import { readOpenGraph } from "./readOpenGraph";

const MAX_TITLE_CHARACTERS = 200;
const MAX_IMAGE_URL_LENGTH = 2000;

/** What a page says about its listing, before validation. */
export interface PageFields {
  title?: string;
  image?: string;
  price?: string;
  currency?: string;
}

function toTitle({ title = "" }: PageFields): string {
  return [...title.replace(/\s+/g, " ").trim()].slice(0, MAX_TITLE_CHARACTERS).join("");
}

function toImageUrl({ image }: PageFields, pageUrl: string): string | undefined {
  if (!image || image.length > MAX_IMAGE_URL_LENGTH || !URL.canParse(image, pageUrl)) return undefined;
  const { protocol, href } = new URL(image, pageUrl);
  return ["https:", "http:"].includes(protocol) ? href : undefined;
}

/** Both formats use a full stop as the decimal mark. A price of zero means "on request". */
function toPrice(fields: PageFields): Pick<ListingRef, "priceMinor" | "currency"> | undefined {
  const currency = currencySchema.safeParse(fields.currency?.toUpperCase()).data;
  const priceMinor = currency && tryParseAmount(fields.price ?? "", currency, "en");
  return priceMinor ? { priceMinor, currency } : undefined;
}

/** Reads a listing from JSON-LD, with Open Graph for what that lacks. Returns undefined without a title. */
export function parseListingPage(html: string, url: string): ListingRef | undefined {
  const page = parse(html);
  const jsonLd = readJsonLd(page, url);
  const openGraph = readOpenGraph(page);
  const title = toTitle(jsonLd) || toTitle(openGraph);
  if (!title) return undefined;
  return {
    source: "marketplace",
    url,
    title,
    imageUrl: toImageUrl(jsonLd, url) ?? toImageUrl(openGraph, url),
    ...(toPrice(jsonLd) ?? toPrice(openGraph)),
  };
}
