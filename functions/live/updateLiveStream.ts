import { isDeepStrictEqual } from "node:util";

import { assertStreamHost, assertStreamLive, type Stream, type StreamHistoryEntry } from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { encodeDocument, getDatabase } from "../common/firestore";
import { getStreamRef, readStream } from "./references";

/** Returns the fields of a live stream to change. It may also read and write other documents. */
export type StreamUpdater = (
  stream: Stream,
  transaction: Transaction,
) => Partial<Stream> | Promise<Partial<Stream>>;

function getStageState(stream: Stream): Omit<StreamHistoryEntry, "at" | "offsetMs"> {
  const { stageUserIds, layout, stageNames, pinnedItem } = stream;
  return { stageUserIds, layout, names: stageNames, pinnedItem };
}

export function appendHistoryEntry(transaction: Transaction, stream: Stream, now: number): void {
  const offsetMs = now - (stream.startedAt ?? now);
  const entry: StreamHistoryEntry = { ...getStageState(stream), at: now, offsetMs };
  transaction.create(getStreamRef(stream.id).collection("history").doc(), encodeDocument(entry));
}

/** Writes `changes`, and a history entry if they affect the stage. Each write costs every viewer a read. */
export function writeStreamChanges(transaction: Transaction, stream: Stream, changes: Partial<Stream>): void {
  const updated = { ...stream, ...changes };
  if (isDeepStrictEqual(updated, stream)) return;
  transaction.update(getStreamRef(stream.id), encodeDocument(changes));
  if (!isDeepStrictEqual(getStageState(updated), getStageState(stream))) {
    appendHistoryEntry(transaction, updated, Date.now());
  }
}

/** Runs `updater` in one transaction, so that concurrent commands see each other's seats. */
export function updateLiveStream(streamId: string, updater: StreamUpdater): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const stream = await readStream(transaction, streamId);
    assertStreamLive(stream);
    writeStreamChanges(transaction, stream, await updater(stream, transaction));
  });
}

export function updateAsHost(callerId: string, streamId: string, updater: StreamUpdater): Promise<void> {
  return updateLiveStream(streamId, (stream, transaction) => {
    assertStreamHost(stream, callerId);
    return updater(stream, transaction);
  });
}
