import { AppError, type Deal } from "@hatchport/domain";

import { DEALS, listDeals } from "../deals/dealService";
import type { Session } from "../session";

/** Throws `dealsIncomplete` while older deals are still loading, so that an export never omits one. */
export async function listAllDeals(session: Session): Promise<Deal[]> {
  const phase = session.mirrorStatuses.getState()[DEALS.name]?.phase;
  if (phase !== "complete") throw new AppError("dealsIncomplete", `The deals mirror is in phase=${phase}`);
  return listDeals(session, {});
}
