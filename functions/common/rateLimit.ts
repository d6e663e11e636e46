import { AppError } from "@hatchport/domain";

import { decodeSnapshot, encodeDocument, getDatabase } from "./firestore";

export interface RateLimit {
  name: string;
  maxPerHour: number;
}

interface RateWindow {
  count: number;
  expiresAt: number;
}

const WINDOW_MS = 60 * 60 * 1000;

/** Adds `cost` to the user's hourly count, or throws `rateLimited` if that would exceed the limit. */
export async function enforceRateLimit(userId: string, limit: RateLimit, cost = 1): Promise<void> {
  const windowRef = getDatabase().doc(`users/${userId}/rateLimits/${limit.name}`);
  await getDatabase().runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = decodeSnapshot<RateWindow>(await transaction.get(windowRef));
    const { count, expiresAt } =
      stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + WINDOW_MS };
    if (count + cost > limit.maxPerHour) {
      const minutes = Math.ceil((expiresAt - now) / 60_000);
      throw new AppError("rateLimited", `${limit.name} is limited to ${limit.maxPerHour} per hour`, {
        minutes,
      });
    }
    transaction.set(windowRef, encodeDocument({ count: count + cost, expiresAt }));
  });
}
