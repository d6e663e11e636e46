import { AppError, type Stream } from "@hatchport/domain";
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";

import { decodeSnapshot, getDatabase } from "../common/firestore";

export function getStreamsRef(): CollectionReference {
  return getDatabase().collection("streams");
}

export function getStreamRef(streamId: string): DocumentReference {
  return getStreamsRef().doc(streamId);
}

export function getStageRequestRef(streamId: string, userId: string): DocumentReference {
  return getStreamRef(streamId).collection("requests").doc(userId);
}

/** Returns the stream, or throws `notFound`. */
export function decodeStream(snapshot: DocumentSnapshot): Stream {
  const stream = decodeSnapshot<Stream>(snapshot);
  if (!stream) throw new AppError("notFound", `No stream with streamId=${snapshot.id}`);
  return stream;
}

export async function readStream(transaction: Transaction, streamId: string): Promise<Stream> {
  return decodeStream(await transaction.get(getStreamRef(streamId)));
}

export async function findStream(streamId: string): Promise<Stream | undefined> {
  return decodeSnapshot<Stream>(await getStreamRef(streamId).get());
}
