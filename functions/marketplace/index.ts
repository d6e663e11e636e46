import type { ListingRef } from "@hatchport/domain";
import { warn } from "firebase-functions/logger";

import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import type { ServerPorts } from "../ports";
import { fetchListingPage } from "./fetchListingPage";
import { parseListingPage } from "./parseListingPage";

export const LISTING_PREVIEW_LIMIT: RateLimit = { name: "listingPreview", maxPerHour: 60 };

/** Returns the preview of the listing at `url`, or undefined on any failure. */
export async function fetchListingPreview(
  { marketplaceFetch }: Pick<ServerPorts, "marketplaceFetch">,
  senderId: string,
  url: string,
): Promise<ListingRef | undefined> {
  try {
    await enforceRateLimit(senderId, LISTING_PREVIEW_LIMIT);
    return parseListingPage(await fetchListingPage(marketplaceFetch, url), url);
  } catch (error) {
    warn("The listing preview failed", { url, error: String(error) });
    return undefined;
  }
}
