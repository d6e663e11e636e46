import {
  AppError,
  assertStreamHost,
  findScheduleError,
  toTraderSummary,
  type Stream,
  type StreamDetails,
  type User,
} from "@hatchport/domain";
import type { Query, Transaction } from "firebase-admin/firestore";

import { getUserRef } from "../chat/references";
import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { encodeLease, getLeasesRef } from "./hostLease";
import { getStreamRef, getStreamsRef } from "./references";
import { enqueueTitleTranslation, hasSameTitle } from "./translateTitle";
import { appendHistoryEntry } from "./updateLiveStream";

const NEW_STREAM_LIMIT: RateLimit = { name: "newStream", maxPerHour: 30 };
export const MAX_SCHEDULED_STREAMS = 5;

export function queryHostedStreams(hostId: string, state: Stream["state"]): Query {
  return getStreamsRef().where("hostId", "==", hostId).where("state", "==", state);
}

function assertNotStarted(stream: Stream | undefined): void {
  if (stream && stream.state !== "scheduled") {
    throw new AppError("streamAlreadyStarted", `streamId=${stream.id} has state=${stream.state}`);
  }
}

async function readOwnStream(
  transaction: Transaction,
  hostId: string,
  streamId: string,
): Promise<Stream | undefined> {
  const stream = decodeSnapshot<Stream>(await transaction.get(getStreamRef(streamId)));
  if (stream) assertStreamHost(stream, hostId);
  return stream;
}

async function buildStream(hostId: string, streamId: string, details: StreamDetails): Promise<Stream> {
  const host = decodeSnapshot<User>(await getUserRef(hostId).get());
  if (!host) throw new AppError("notFound", `No profile for userId=${hostId}`);
  return {
    id: streamId,
    hostId,
    host: toTraderSummary(host),
    title: details.title,
    sourceLang: details.sourceLang,
    state: "scheduled",
    layout: "grid",
    stageUserIds: [],
    stageNames: {},
    invitedUserIds: [],
    silencedUserIds: [],
    pinnedItem: null,
    viewerCount: 0,
    createdAt: Date.now(),
  };
}

/** Replaces the document of `existing`, and keeps its translation of an unchanged title. */
function writeStream(
  transaction: Transaction,
  { id, ...fields }: Stream,
  existing: Stream | undefined,
): void {
  const titleTranslation = hasSameTitle(existing, fields) ? existing?.titleTranslation : undefined;
  transaction.set(getStreamRef(id), encodeDocument({ ...fields, titleTranslation }));
}

/** Creates a scheduled stream, or changes one that has not started. */
export async function scheduleStream(
  hostId: string,
  streamId: string,
  { scheduledAt, ...details }: StreamDetails & { scheduledAt: number },
): Promise<void> {
  const errorCode = findScheduleError(scheduledAt, Date.now());
  if (errorCode) throw new AppError(errorCode, `scheduledAt=${scheduledAt} is outside the allowed range`);
  await enforceRateLimit(hostId, NEW_STREAM_LIMIT);
  const stream = await buildStream(hostId, streamId, details);
  await getDatabase().runTransaction(async (transaction) => {
    const existing = await readOwnStream(transaction, hostId, streamId);
    assertNotStarted(existing);
    const { size } = await transaction.get(queryHostedStreams(hostId, "scheduled"));
    if (!existing && size >= MAX_SCHEDULED_STREAMS) {
      throw new AppError("tooManyScheduledStreams", `hostId=${hostId} has ${size} scheduled streams`, {
        max: MAX_SCHEDULED_STREAMS,
      });
    }
    writeStream(transaction, { ...stream, scheduledAt }, existing);
  });
  await enqueueTitleTranslation(streamId);
}

/** Starts a new or a scheduled stream with the host alone on stage. A host has one live stream at a time. */
export async function startStream(hostId: string, streamId: string, details: StreamDetails): Promise<void> {
  await enforceRateLimit(hostId, NEW_STREAM_LIMIT);
  const stream = await buildStream(hostId, streamId, details);
  await getDatabase().runTransaction(async (transaction) => {
    const existing = await readOwnStream(transaction, hostId, streamId);
    if (existing?.state === "live") return;
    assertNotStarted(existing);
    const liveStreams = await transaction.get(queryHostedStreams(hostId, "live"));
    if (!liveStreams.empty) throw new AppError("alreadyLive", `hostId=${hostId} already has a live stream`);

    const now = Date.now();
    const started: Stream = {
      ...stream,
      state: "live",
      startedAt: now,
      stageUserIds: [hostId],
      stageNames: { [hostId]: stream.host.displayName },
    };
    writeStream(transaction, started, existing);
    appendHistoryEntry(transaction, started, now);
    transaction.set(getLeasesRef().doc(streamId), encodeLease(now));
  });
  await enqueueTitleTranslation(streamId);
}

export function cancelScheduledStream(hostId: string, streamId: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    assertNotStarted(await readOwnStream(transaction, hostId, streamId));
    transaction.delete(getStreamRef(streamId));
  });
}
