import type { Deal, DealInstructions, TraderSummary } from "@hatchport/domain";

import type { Session } from "../session";
import { DEALS } from "./dealService";

export interface SentInstructions extends DealInstructions {
  buyer: TraderSummary;
}

/** Orders by `savedAt`, because a new event in an old deal must not bring back an outdated account. */
export async function findLatestPaymentInstructions(
  { store, userId }: Session,
  currency: string,
): Promise<SentInstructions | null> {
  const [row] = await store.executeSql<{ data: string }>(
    `SELECT data FROM documents
     WHERE collection = ? AND data->>'sellerId' = ? AND data->>'currency' = ?
     ORDER BY data->>'$.paymentInstructions.savedAt' DESC NULLS LAST LIMIT 1`,
    [DEALS.name, userId, currency],
  );
  const deal: Deal | undefined = row && JSON.parse(row.data);
  if (!deal?.paymentInstructions) return null;
  return { ...deal.paymentInstructions, buyer: deal.parties[deal.buyerId] };
}
