import type { ListingRef } from "@hatchport/domain";

import type { ServerPorts } from "../ports";

/** Returns the preview of the listing at `url`, or undefined on any failure. */
export async function fetchListingPreview(
  _ports: ServerPorts,
  _senderId: string,
  _url: string,
): Promise<ListingRef | undefined> {
  return undefined;
}
