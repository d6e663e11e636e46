import type { Deal } from "./deal";

const DAY_MS = 24 * 60 * 60 * 1000;

export const AUTO_COMPLETION_DELAY_MS = 14 * DAY_MS;
const COMPLETION_REMINDER_LEAD_MS = 3 * DAY_MS;

type CompletionSchedule = Pick<Deal, "autoCompleteAt" | "nextSweepAt">;

/** The 14 days run while a deal is shipped with no problem or cancel request, and restart after either. */
export function getCompletionSchedule(deal: Deal, now: number): CompletionSchedule {
  const isRunning = deal.status === "shipped" && !deal.problem && !deal.cancelRequest;
  if (!isRunning) return { autoCompleteAt: undefined, nextSweepAt: undefined };
  const autoCompleteAt = deal.autoCompleteAt ?? now + AUTO_COMPLETION_DELAY_MS;
  return { autoCompleteAt, nextSweepAt: deal.nextSweepAt ?? autoCompleteAt - COMPLETION_REMINDER_LEAD_MS };
}
