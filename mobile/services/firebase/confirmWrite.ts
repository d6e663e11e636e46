import { AppError, runWithTimeout } from "@hatchport/domain";

import type { Session } from "../session";

const WRITE_TIMEOUT_MS = 30_000;

/**
 * Runs a Firestore write that the user waits for. Firestore would hold an offline write only in memory
 * and never settle, so this throws `offline` or `timeout` instead.
 */
export async function confirmWrite(session: Session, write: () => Promise<void>): Promise<void> {
  if (!session.connectivity.getState().isOnline)
    throw new AppError("offline", "The device has no connection");
  await runWithTimeout(write(), WRITE_TIMEOUT_MS);
}
