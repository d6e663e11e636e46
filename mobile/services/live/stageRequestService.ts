import {
  AppError,
  assertSeatAvailable,
  toTraderSummary,
  type StageRequest,
  type Stream,
  type TraderSummary,
} from "@hatchport/domain";
import {
  deleteDoc,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type DocumentReference,
} from "firebase/firestore";

import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import { listenToDocument, listenToQuery } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";
import { getStreamCollection, writeToStream } from "./streamService";

const MAX_LISTED_REQUESTS = 20;

function getOwnRequestRef(session: Session, streamId: string): DocumentReference {
  return doc(getStreamCollection(session, streamId, "requests"), session.userId);
}

async function explainRefusedRequest(session: Session, stream: Stream): Promise<AppError> {
  assertSeatAvailable(stream);
  const request = await getDocFromServer(getOwnRequestRef(session, stream.id));
  const code = request.get("state") === "declined" ? "requestDeclined" : "blocked";
  return new AppError(code, `The rules refused the request of userId=${session.userId}`);
}

/** Asks the host for a seat. Throws `stageFull`, `silenced`, `requestDeclined`, `blocked` or `streamNotLive`. */
export function requestSeat(session: Session, streamId: string, requester: TraderSummary): Promise<void> {
  const request = { ...toTraderSummary(requester), state: "pending", at: serverTimestamp() };
  return writeToStream(
    session,
    streamId,
    () => setDoc(getOwnRequestRef(session, streamId), request),
    (stream) => explainRefusedRequest(session, stream),
  );
}

export function withdrawSeatRequest(session: Session, streamId: string): Promise<void> {
  return confirmWrite(session, () => deleteDoc(getOwnRequestRef(session, streamId)));
}

export function getOwnRequestSource(streamId: string): LiveSource<StageRequest | null> {
  return {
    key: `ownStageRequest/${streamId}`,
    listen: (session, observer) => listenToDocument(getOwnRequestRef(session, streamId), observer),
  };
}

/** The requests that wait for the host, oldest first. */
export function getPendingRequestsSource(streamId: string): LiveSource<StageRequest[]> {
  const constraints = [where("state", "==", "pending"), orderBy("at"), limit(MAX_LISTED_REQUESTS)];
  return {
    key: `stageRequests/${streamId}`,
    listen: (session, observer) =>
      listenToQuery(query(getStreamCollection(session, streamId, "requests"), ...constraints), observer),
  };
}
