import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import type { ServerPorts } from "../ports";
import { getLeasesRef } from "./hostLease";
import { getStreamsRef } from "./references";
import { endStream } from "./streamLifecycle";

/** How long a scheduled stream stays listed after its start time. */
export const SCHEDULE_GRACE_PERIOD_MS = 6 * 60 * 60 * 1000;

/** Ends the streams whose host is gone at `now`, and deletes the scheduled ones that never started. */
export async function sweepStreams(ports: ServerPorts, now: number): Promise<void> {
  const scheduleCutoff = Timestamp.fromMillis(now - SCHEDULE_GRACE_PERIOD_MS);
  const [expiredLeases, overdueStreams] = await Promise.all([
    getLeasesRef().where("expiresAt", "<", Timestamp.fromMillis(now)).get(),
    getStreamsRef().where("state", "==", "scheduled").where("scheduledAt", "<", scheduleCutoff).get(),
  ]);
  const results = await Promise.allSettled([
    ...expiredLeases.docs.map(async (lease) => {
      const stream = await getStreamsRef().doc(lease.id).get();
      await (stream.exists ? endStream(ports, stream.get("hostId"), lease.id) : lease.ref.delete());
    }),
    // The precondition keeps a stream that its host has started since the query.
    ...overdueStreams.docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
  ]);
  for (const result of results) {
    if (result.status === "rejected") logger.error("Sweeping a stream failed", result.reason);
  }
}
