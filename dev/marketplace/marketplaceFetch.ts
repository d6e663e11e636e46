import type { MarketplaceFetch } from "@hatchport/functions/marketplace/marketplaceFetch";

import { DEV_SERVER_URL } from "../stack/settings";

/** Requests a listing's path from the dev server instead of the marketplace. */
export function createDevMarketplaceFetch(): MarketplaceFetch {
  return (url, init) => fetch(`${DEV_SERVER_URL}/marketplace${new URL(url).pathname}`, init);
}
