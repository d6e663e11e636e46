import { setTimeout as sleep } from "node:timers/promises";

import { findDealText } from "@hatchport/domain";

import { listDealTexts, type DealLogLength } from "@/services/deals/dealLog";
import { listOutdatedLogs } from "@/services/deals/dealLogSync";
import { DEALS } from "@/services/deals/dealService";

import type { Client } from "./clients";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

async function isSynchronized(client: Client, deal?: DealLogLength) {
  if (client.mirrorStatuses.getState()[DEALS.name]?.phase !== "complete") return false;
  if (deal && (await client.store.getDocument(DEALS, deal.id))?.eventCount !== deal.eventCount) return false;
  return (await listOutdatedLogs(client)).length === 0;
}

/** Waits until the device has `deal`, if one is given, and has no deal log left to download. */
export async function waitForDealLogs(client: Client, deal?: DealLogLength) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSynchronized(client, deal))) await sleep(POLL_INTERVAL_MS, undefined, { signal });
}

export async function getStoredText(client: Client, dealId: string, original: string) {
  return findDealText(await listDealTexts(client, dealId), original);
}
