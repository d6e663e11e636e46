import { assertStreamHost, assertStreamLive, MAX_REPLAY_DURATION_MS, type Stream } from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { getDatabase } from "../common/firestore";
import type { ServerPorts } from "../ports";
import { startReplay } from "../replays";
import { getAudienceChanges } from "./audience";
import { getLeasesRef, isLeaseExpired, renewLease } from "./hostLease";
import { getStreamRef, readStream } from "./references";
import { storeWatchedLanguages } from "./translationAudience";
import { writeStreamChanges, type StreamUpdater } from "./updateLiveStream";

const ROOM_COLLECTIONS = ["presence", "requests", "chat", "chatThrottles", "room"];

/** The lease is deleted last, so the sweep repeats these steps if one of them fails. */
async function cleanUpEndedStream(ports: ServerPorts, streamId: string): Promise<void> {
  await Promise.all([
    startReplay(ports, streamId),
    ...ROOM_COLLECTIONS.map((name) => getDatabase().recursiveDelete(getStreamRef(streamId).collection(name))),
  ]);
  await getLeasesRef().doc(streamId).delete();
}

/** Runs an `updater` that may end the stream, and then the work that needs no transaction. */
async function updateLifecycle(ports: ServerPorts, streamId: string, updater: StreamUpdater): Promise<void> {
  const state = await getDatabase().runTransaction(async (transaction) => {
    const stream = await readStream(transaction, streamId);
    const changes = await updater(stream, transaction);
    writeStreamChanges(transaction, stream, changes);
    return changes.state ?? stream.state;
  });
  if (state === "ended") await cleanUpEndedStream(ports, streamId);
  else await storeWatchedLanguages(streamId, Date.now());
}

function getEndChanges(stream: Stream, now: number): Partial<Stream> {
  if (stream.state === "ended") return {};
  assertStreamLive(stream);
  return { state: "ended", endedAt: now, invitedUserIds: [], silencedUserIds: [] };
}

async function getTimeoutChanges(
  stream: Stream,
  transaction: Transaction,
  now: number,
): Promise<Partial<Stream>> {
  const isHostPresent = stream.state === "live" && !(await isLeaseExpired(transaction, stream.id, now));
  const isOverlong = now - (stream.startedAt ?? now) >= MAX_REPLAY_DURATION_MS;
  return isHostPresent && !isOverlong ? getAudienceChanges(stream, now) : getEndChanges(stream, now);
}

export function endStream(ports: ServerPorts, callerId: string, streamId: string): Promise<void> {
  return updateLifecycle(ports, streamId, (stream) => {
    assertStreamHost(stream, callerId);
    return getEndChanges(stream, Date.now());
  });
}

/** Ends the stream if its host is gone or its replay is full at `now`. Otherwise it updates the seats and the viewer count. */
export function applyStreamTimeouts(ports: ServerPorts, streamId: string, now: number): Promise<void> {
  return updateLifecycle(ports, streamId, (stream, transaction) =>
    getTimeoutChanges(stream, transaction, now),
  );
}

/** Applies the timeouts before it renews the lease, so a host who returns too late finds the stream ended. */
export function recordHostHeartbeat(
  ports: ServerPorts,
  callerId: string,
  streamId: string,
  now: number,
): Promise<void> {
  return updateLifecycle(ports, streamId, async (stream, transaction) => {
    assertStreamHost(stream, callerId);
    const changes = await getTimeoutChanges(stream, transaction, now);
    renewLease(transaction, streamId, now);
    return changes;
  });
}
