import { AppError, getMinutesUntilExpiry, increaseRateWindow, type RateWindow } from "@hatchport/domain";
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument, getDatabase } from "./firestore";

export interface RateLimit {
  name: string;
  maxPerHour: number;
}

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
  const rateWindow = increaseRateWindow(decodeSnapshot<RateWindow>(snapshot), now, cost);
  if (rateWindow.count > limit.maxPerHour) {
    const minutes = getMinutesUntilExpiry(rateWindow, now);
    throw new AppError("rateLimited", `${limit.name} is limited to ${limit.maxPerHour} per hour`, {
      minutes,
    });
  }
  return encodeDocument(rateWindow);
}

/** Adds `cost` to the user's hourly count, or throws `rateLimited` if that would exceed the limit. */
export async function enforceRateLimit(userId: string, limit: RateLimit, cost = 1): Promise<void> {
  const windowRef = getRateWindowRef(userId, limit);
  await getDatabase().runTransaction(async (transaction) => {
    transaction.set(windowRef, addToRateWindow(await transaction.get(windowRef), limit, cost));
  });
}
