import { AppError, assertStreamLive, type Stream, type StreamCommand } from "@hatchport/domain";
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type DocumentReference,
  type FirestoreError,
} from "firebase/firestore";

import { callFunction } from "../firebase/callFunction";
import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import { decodeSnapshot, listenToDocument, listenToQuery } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";

const STREAM_ORDERS = {
  live: orderBy("startedAt", "desc"),
  scheduled: orderBy("scheduledAt"),
  ended: orderBy("endedAt", "desc"),
};

function getStreamRef(session: Session, streamId: string): DocumentReference {
  return doc(session.firestore, "streams", streamId);
}

export function getStreamCollection(session: Session, streamId: string, name: string): CollectionReference {
  return collection(getStreamRef(session, streamId), name);
}

export function getStreamSource(streamId: string): LiveSource<Stream | null> {
  return {
    key: `stream/${streamId}`,
    listen: (session, observer) => listenToDocument(getStreamRef(session, streamId), observer),
  };
}

export function getStreamListSource(state: Stream["state"], maxCount: number): LiveSource<Stream[]> {
  const constraints = [where("state", "==", state), STREAM_ORDERS[state], limit(maxCount)];
  return {
    key: `streams/${state}/${maxCount}`,
    listen: (session, observer) =>
      listenToQuery(query(collection(session.firestore, "streams"), ...constraints), observer),
  };
}

export async function sendStreamCommand(
  session: Session,
  streamId: string,
  command: StreamCommand,
): Promise<void> {
  await callFunction(session, "streamCommand", { streamId, command });
}

/** The security rules give no reason for a refusal, so `explainRefusal` derives it from the current stream. */
export async function writeToStream(
  session: Session,
  streamId: string,
  write: () => Promise<void>,
  explainRefusal: (stream: Stream) => AppError | Promise<AppError>,
): Promise<void> {
  try {
    await confirmWrite(session, write);
  } catch (error) {
    if ((error as FirestoreError).code !== "permission-denied") throw error;
    const stream = decodeSnapshot<Stream>(await getDocFromServer(getStreamRef(session, streamId)));
    assertStreamLive(stream);
    if (stream.silencedUserIds.includes(session.userId)) {
      throw new AppError("silenced", `userId=${session.userId} is silenced in streamId=${streamId}`);
    }
    throw await explainRefusal(stream);
  }
}
