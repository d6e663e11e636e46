import { find as findLinks } from "linkifyjs";

export const MARKETPLACE_NAME = "MorphMarket";

/** Captures the host and path. `isAllowedListingRef` in firestore.rules accepts the same addresses. */
const LISTING_LINK_PATTERN =
  /^(?:https?:\/\/)?((?:www\.)?morphmarket\.com\/[a-z]{2,3}\/c(?:\/[a-z0-9_-]{1,80}){1,6}\/\d{1,12}\/?)(?:[?#].*)?$/;

/** Chinese and Japanese put no space around a link. Typographic quotes and emoji also end one. */
const LINK_DELIMITER_PATTERN = /[«»\u2000-\uffff]/g;

/** Returns the https address of a listing without query or fragment, or null if `link` is anything else. */
export function parseListingUrl(link: string): string | null {
  const match = LISTING_LINK_PATTERN.exec(link.toLowerCase());
  return match && `https://${match[1]}`;
}

/** Returns the address of the first marketplace listing in pasted `text`, or null. */
export function findListingUrl(text: string): string | null {
  const links = findLinks(text.replace(LINK_DELIMITER_PATTERN, " "), "url");
  return links.map(({ value }) => parseListingUrl(value)).find((url) => url !== null) ?? null;
}

/** Returns the number that ends the path of a listing's address. */
export function getListingNumber(url: string): string | undefined {
  return /\/(\d+)\/?(?:[?#]|$)/.exec(url)?.[1];
}
