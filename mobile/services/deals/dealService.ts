import { DEAL_STATUSES, getCounterpartId, type Deal, type DealStatus } from "@hatchport/domain";
import { collection, query, where } from "firebase/firestore";

import type { Session } from "../session";
import type { MirroredCollection } from "../sync/mirror";

export const DEALS: MirroredCollection<Deal> = {
  name: "deals",
  getSortKey: (deal) => deal.lastEventAt,
  getSearchText(deal, userId) {
    const counterpart = deal.parties[getCounterpartId(deal, userId)];
    const descriptions = deal.items.map((line) => line.description);
    return [counterpart.displayName, deal.shipment?.tracking, ...descriptions].join(" ");
  },
  createQuery: ({ firestore, userId }) =>
    query(collection(firestore, "deals"), where("partyIds", "array-contains", userId)),
};

export interface DealFilter {
  status?: DealStatus;
  conversationId?: string;
  /** Selects only the deals that the user has put aside, or only the others. */
  isArchived?: boolean;
  /** Selects only the deals in which it is the user's turn. */
  isWaiting?: boolean;
  searchText?: string;
}

export interface DealCounts {
  /** Includes the deals that are put aside. */
  dealCount: number;
  waitingCount: number;
  archivedCount: number;
}

/** Returns a SQL expression that is 1 when the array `field` contains the bound user id. */
function buildContainsUser(field: "waitingOnIds" | "archivedByIds"): string {
  return `EXISTS (SELECT 1 FROM json_each(data->>'${field}') WHERE value = ?)`;
}

/** Lists the stored deals, the one with the latest event first. */
export function listDeals({ store, userId }: Session, filter: DealFilter, limit?: number): Promise<Deal[]> {
  const { status, conversationId, isArchived, isWaiting, searchText } = filter;
  const conditions = ["TRUE"];
  const parameters: string[] = [];
  if (status) {
    conditions.push("data->>'status' = ?");
    parameters.push(status);
  }
  if (conversationId) {
    conditions.push("data->>'conversationId' = ?");
    parameters.push(conversationId);
  }
  if (isArchived !== undefined) {
    conditions.push(`${isArchived ? "" : "NOT "}${buildContainsUser("archivedByIds")}`);
    parameters.push(userId);
  }
  if (isWaiting) {
    conditions.push(buildContainsUser("waitingOnIds"));
    parameters.push(userId);
  }
  return store.listDocuments(DEALS, { where: conditions.join(" AND "), parameters, searchText, limit });
}

export async function countDealsByStatus({
  store,
  userId,
}: Session): Promise<Record<DealStatus, DealCounts>> {
  const rows = await store.executeSql<DealCounts & { status: DealStatus }>(
    `SELECT data->>'status' AS status, count(*) AS dealCount,
       sum(${buildContainsUser("waitingOnIds")}) AS waitingCount,
       sum(${buildContainsUser("archivedByIds")}) AS archivedCount
     FROM documents INDEXED BY deal_summaries WHERE collection = 'deals' GROUP BY 1`,
    [userId, userId],
  );
  const entries = DEAL_STATUSES.map((status) => {
    const {
      dealCount = 0,
      waitingCount = 0,
      archivedCount = 0,
    } = rows.find((row) => row.status === status) ?? {};
    return [status, { dealCount, waitingCount, archivedCount }];
  });
  return Object.fromEntries(entries);
}
