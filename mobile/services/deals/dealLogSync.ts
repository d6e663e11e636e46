import { ACTIVE_DEAL_STATUSES } from "@hatchport/domain";

import type { Session } from "../session";
import type { LocalCollection } from "../storage/localStore";
import { startBackgroundTask } from "../sync/backgroundTask";
import { retryWithBackoff, waitForDelay } from "../sync/backoff";
import type { Unsubscribe } from "../sync/listen";
import { downloadDealLog, type DealLogLength } from "./dealLog";
import { DEALS } from "./dealService";

/** The deals with the latest events are downloaded whatever their status. */
export const RECENT_DEAL_COUNT = 10;
const PASS_DELAY_MS = 500;
const DEALS_PER_PASS = 10;
/** A download that waits longer, as for a slow translation, continues alongside the next. */
const MAX_WAIT_PER_DEAL_MS = 3000;

/** For each deal, the number of events that are stored together with their translations. */
const STORED_LOGS: LocalCollection<DealLogLength> = { name: "dealLogs", getSortKey: (log) => log.eventCount };

/** Lists, latest first, the active, recent or already stored deals whose stored log is out of date. */
export function listOutdatedLogs({ store }: Session): Promise<DealLogLength[]> {
  return store.executeSql(
    `SELECT deal.id, deal.data->>'eventCount' AS eventCount
     FROM documents AS deal INDEXED BY deal_summaries
     LEFT JOIN documents AS log ON log.collection = ? AND log.id = deal.id
     WHERE deal.collection = 'deals' AND eventCount > coalesce(log.sort_key, 0) AND (
       log.id IS NOT NULL
       OR deal.data->>'status' IN (SELECT value FROM json_each(?))
       OR deal.data->>'$.refund.state' <> 'received'
       OR deal.id IN (SELECT id FROM documents WHERE collection = ? ORDER BY sort_key DESC LIMIT ?))
     ORDER BY deal.sort_key DESC`,
    [STORED_LOGS.name, JSON.stringify(ACTIVE_DEAL_STATUSES), DEALS.name, RECENT_DEAL_COUNT],
  );
}

/** Downloads events and translations in the background, so that a deal is readable offline unopened. */
export function syncDealLogs(session: Session): Unsubscribe {
  /** The `eventCount` of each deal's latest download. A slow translation must not hold up a newer event. */
  const requestedCounts = new Map<string, number>();

  async function downloadLog(log: DealLogLength, signal: AbortSignal): Promise<void> {
    requestedCounts.set(log.id, log.eventCount);
    await retryWithBackoff(async () => {
      await downloadDealLog(session, log, { signal });
      if (!signal.aborted) await session.store.putDocuments(STORED_LOGS, [log]);
    }, signal);
  }

  /** Takes one deal at a time, because a screen's statements queue behind those of each running download. */
  async function runPass(signal: AbortSignal): Promise<void> {
    const logs = (await listOutdatedLogs(session)).filter(
      ({ id, eventCount }) => requestedCounts.get(id) !== eventCount,
    );
    for (const log of logs.slice(0, DEALS_PER_PASS)) {
      await Promise.race([downloadLog(log, signal), waitForDelay(MAX_WAIT_PER_DEAL_MS)]);
    }
  }

  return startBackgroundTask(session.store, {
    collections: [DEALS, STORED_LOGS],
    delayMs: PASS_DELAY_MS,
    runPass,
  });
}
