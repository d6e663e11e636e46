import { BYTES_PER_MEGABYTE, parseListingUrl } from "@hatchport/domain";

import type { MarketplaceFetch } from "./marketplaceFetch";

export const MAX_PAGE_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_REDIRECT_COUNT = 3;
const PAGE_TIMEOUT_MS = 5000;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REQUEST_HEADERS = { accept: "text/html", "user-agent": "HatchportLinkPreview/1.0" };

async function readHtml({ status, headers, body }: Response): Promise<string> {
  const contentType = headers.get("content-type");
  if (status !== 200 || !body || !contentType?.includes("html")) {
    throw new Error(`Expected an HTML page, received status=${status}, content-type=${contentType}`);
  }
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_PAGE_BYTES) throw new Error(`The page exceeds ${MAX_PAGE_BYTES} bytes`);
    chunks.push(chunk.value);
  }
  return Buffer.concat(chunks).toString("utf8");
}

async function followRedirects(
  marketplaceFetch: MarketplaceFetch,
  url: string,
  signal: AbortSignal,
): Promise<Response> {
  let target = url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    // A page of the marketplace that is not a listing, such as a category, would describe other animals.
    const listingUrl = parseListingUrl(target);
    if (!listingUrl) throw new Error(`${target} is not a marketplace listing`);
    const response = await marketplaceFetch(listingUrl, {
      redirect: "manual",
      headers: REQUEST_HEADERS,
      signal,
    });
    const location = response.headers.get("location");
    if (!location || !REDIRECT_STATUSES.includes(response.status)) return response;
    target = new URL(location, listingUrl).href;
  }
  throw new Error(`${url} redirects more than ${MAX_REDIRECT_COUNT} times`);
}

/** Returns the HTML of a listing. `timeoutMs` covers every redirect and the body. */
export async function fetchListingPage(
  marketplaceFetch: MarketplaceFetch,
  url: string,
  timeoutMs = PAGE_TIMEOUT_MS,
): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
  try {
    return await readHtml(await followRedirects(marketplaceFetch, url, controller.signal));
  } finally {
    clearTimeout(timer);
    // Closes the connection of each response whose body was not read to its end.
    controller.abort();
  }
}
