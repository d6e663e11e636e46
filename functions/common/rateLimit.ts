import { AppError } from "@hatchport/domain";
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";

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

export function getRateWindowRef(userId: string, limit: RateLimit): DocumentReference {
  return getDatabase().doc(`users/${userId}/rateLimits/${limit.name}`);
}

/** Returns the window's encoded fields with `cost` added, or throws `rateLimited`. */
export function addToRateWindow(
  snapshot: DocumentSnapshot,
  limit: RateLimit,
  cost = 1,
): Record<string, unknown> {
  const now = Date.now();
  const stored = decodeSnapshot<RateWindow>(snapshot);
  const { count, expiresAt } =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + WINDOW_MS };
  if (count + cost > limit.maxPerHour) {
    const minutes = Math.ceil((expiresAt - now) / 60_000);
    throw new AppError("rateLimited", `${limit.name} is limited to ${limit.maxPerHour} per hour`, {
      minutes,
    });
  }
  return encodeDocument({ count: count + cost, expiresAt });
}

/** Adds `cost` to the user's hourly count, or throws `rateLimited` if that would exceed the limit. */
export async function enforceRateLimit(userId: string, limit: RateLimit, cost = 1): Promise<void> {
  const windowRef = getRateWindowRef(userId, limit);
  await getDatabase().runTransaction(async (transaction) => {
    transaction.set(windowRef, addToRateWindow(await transaction.get(windowRef), limit, cost));
  });
}
