import { assertStreamHost, assertStreamLive, MAX_REPLAY_DURATION_MS } from "@hatchport/domain";

import { getDatabase } from "../common/firestore";
import type { ServerPorts } from "../ports";
import { startReplay } from "../replays";
import { removeAbsentGuests, updateViewerCount } from "./audience";
import { getLeasesRef, isLeaseExpired, renewLease } from "./hostLease";
import { decodeStream, getStreamRef, readStream } from "./references";
import { storeWatchedLanguages } from "./translationAudience";
import { writeStreamChanges } from "./updateLiveStream";

const ROOM_COLLECTIONS = ["presence", "requests", "chat", "chatThrottles", "room"];

/** Ends the stream and starts its replay. The lease is deleted last, so the sweep repeats a failed step. */
export async function endStream(ports: ServerPorts, hostId: string, streamId: string): Promise<void> {
  await getDatabase().runTransaction(async (transaction) => {
    const stream = await readStream(transaction, streamId);
    assertStreamHost(stream, hostId);
    if (stream.state === "ended") return;
    assertStreamLive(stream);
    writeStreamChanges(transaction, stream, {
      state: "ended",
      endedAt: Date.now(),
      invitedUserIds: [],
      silencedUserIds: [],
    });
  });
  await Promise.all([
    startReplay(ports, streamId),
    ...ROOM_COLLECTIONS.map((name) => getDatabase().recursiveDelete(getStreamRef(streamId).collection(name))),
  ]);
  await getLeasesRef().doc(streamId).delete();
}

/**
 * Renews the lease and refreshes the audience, or ends a stream whose host returned too late or whose
 * replay is full. It uses no transaction, so its reads never hold up one of the host's commands.
 */
export async function recordHostHeartbeat(
  ports: ServerPorts,
  hostId: string,
  streamId: string,
  now: number,
): Promise<void> {
  const [snapshot, isLate] = await Promise.all([getStreamRef(streamId).get(), isLeaseExpired(streamId, now)]);
  const stream = decodeStream(snapshot);
  assertStreamHost(stream, hostId);
  assertStreamLive(stream);
  const isOverlong = now - (stream.startedAt ?? now) >= MAX_REPLAY_DURATION_MS;
  if (isLate || isOverlong) return endStream(ports, hostId, streamId);
  await Promise.all([
    renewLease(streamId, now),
    removeAbsentGuests(stream, now),
    updateViewerCount(stream, now),
    storeWatchedLanguages(streamId, now),
  ]);
}
