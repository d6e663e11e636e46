import { decodeDocument } from "@hatchport/domain";
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from "firebase/firestore";

import { getBackoffDelayMs } from "./backoff";

export type Unsubscribe = () => void;

export interface Observer<Value> {
  next(value: Value): void;
  /** Reports a failure. The listener retries by itself afterwards. */
  error?(error: Error): void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Firestore's cache is empty after a restart, so a snapshot from it must never replace stored data. */
function listenWithBackoff<Snapshot extends { metadata: SnapshotMetadata }>(
  attach: (observer: Required<Observer<Snapshot>>) => Unsubscribe,
  observer: Observer<Snapshot>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let detach: Unsubscribe;

  function attachListener(): void {
    detach = attach({
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        failureCount = 0;
        observer.next(snapshot);
      },
      error(error) {
        retryTimer = setTimeout(attachListener, getBackoffDelayMs(failureCount++));
        observer.error?.(error);
      },
    });
  }

  attachListener();
  return () => {
    clearTimeout(retryTimer);
    detach();
  };
}

/** Decodes a snapshot, using the local clock for a server timestamp that is still pending. */
export function decodeSnapshot<Document>(snapshot: DocumentSnapshot): Document {
  return decodeDocument({ id: snapshot.id, data: () => snapshot.data({ serverTimestamps: "estimate" }) });
}

export function listenToSnapshots(query: Query, observer: Observer<QuerySnapshot>): Unsubscribe {
  return listenWithBackoff((handlers) => onSnapshot(query, LISTEN_OPTIONS, handlers), observer);
}

export function listenToQuery<Document>(query: Query, { next, error }: Observer<Document[]>): Unsubscribe {
  return listenToSnapshots(query, { next: ({ docs }) => next(docs.map(decodeSnapshot<Document>)), error });
}

/** Reports null while the document does not exist. */
export function listenToDocument<Document>(
  reference: DocumentReference,
  { next, error }: Observer<Document | null>,
): Unsubscribe {
  return listenWithBackoff<DocumentSnapshot>((handlers) => onSnapshot(reference, LISTEN_OPTIONS, handlers), {
    next: (snapshot) => next(snapshot.exists() ? decodeSnapshot<Document>(snapshot) : null),
    error,
  });
}
