import type { Deal, Stream } from "@hatchport/domain";

import { DEALS } from "../deals/dealService";
import type { Session } from "../session";

/** Lists the user's unpaid deals with the host as seller that changed during the stream. */
export function listStreamDeals({ store }: Session, stream: Stream): Promise<Deal[]> {
  return store.listDocuments(DEALS, {
    where: "sort_key >= ? AND data->>'sellerId' = ? AND data->>'status' IN ('negotiating', 'agreed')",
    parameters: [stream.startedAt ?? stream.createdAt, stream.hostId],
    // Oldest first, so that a new offer never moves the one that the host is about to tap.
    orderBy: "data->>'createdAt', id",
  });
}
