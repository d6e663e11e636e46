import { ACTIVE_DEAL_STATUSES, type Client, type DealStatus } from "@hatchport/domain";

import { DEALS } from "../deals/dealService";
import type { Session } from "../session";
import { CLIENT_NOTES } from "./clientNoteService";

/** A deal counts as sold or bought from its agreement, unless it is cancelled. */
const COUNTED_STATUSES: DealStatus[] = ["agreed", "paid", "shipped", "completed"];

/**
 * Beside `max`, SQLite takes a bare column from the row that has the maximum, so `parties` is that of the
 * latest deal. A refund is outstanding until the buyer confirms it, as a payment is until the seller does.
 */
const CLIENTS_QUERY = `
  WITH deals AS MATERIALIZED (
    SELECT data->>'sellerId' = ?1 AS isSale,
      iif(data->>'sellerId' = ?1, data->>'buyerId', data->>'sellerId') AS clientId,
      data->>'currency' AS currency, data->>'parties' AS parties, data->>'updatedAt' AS updatedAt,
      data->>'status' IN (SELECT value FROM json_each(?3)) AS isOpen,
      iif(data->>'status' IN (SELECT value FROM json_each(?4)), data->>'totalMinor', 0) AS totalMinor,
      data->>'dueMinor' AS dueMinor,
      iif(data->>'$.refund.state' IN ('due', 'sent'), data->>'$.refund.amountMinor', 0) AS refundMinor
    FROM documents WHERE collection = ?2
  ), balances AS (
    SELECT clientId, currency, parties, max(updatedAt) AS updatedAt,
      count(*) AS dealCount, sum(isOpen) AS openDealCount,
      sum(iif(isSale, totalMinor, 0)) AS sold, sum(iif(isSale, 0, totalMinor)) AS bought,
      sum(iif(isSale, dueMinor, refundMinor)) AS receivable, sum(iif(isSale, refundMinor, dueMinor)) AS payable
    FROM deals GROUP BY clientId, currency
  )
  SELECT clientId AS id, parties AS partiesJson, max(updatedAt),
    sum(dealCount) AS dealCount, sum(openDealCount) AS openDealCount,
    json_group_array(json_object('currency', currency, 'sold', sold, 'bought', bought,
      'receivable', receivable, 'payable', payable)) AS balancesJson
  FROM balances GROUP BY clientId`;

interface ClientRow extends Pick<Client, "id" | "dealCount" | "openDealCount"> {
  partiesJson: string;
  balancesJson: string;
}

/** Sums every stored deal by counterpart and currency. */
export async function listClients({ store, userId }: Pick<Session, "store" | "userId">): Promise<Client[]> {
  const rows = await store.executeSql<ClientRow>(CLIENTS_QUERY, [
    userId,
    DEALS.name,
    JSON.stringify(ACTIVE_DEAL_STATUSES),
    JSON.stringify(COUNTED_STATUSES),
  ]);
  const notes = await store.listDocuments(CLIENT_NOTES);
  const notesById = new Map(notes.map((note) => [note.id, note]));
  return rows.map(({ id, dealCount, openDealCount, partiesJson, balancesJson }) => ({
    id,
    trader: JSON.parse(partiesJson)[id],
    dealCount,
    openDealCount,
    balances: JSON.parse(balancesJson),
    note: notesById.get(id),
  }));
}
