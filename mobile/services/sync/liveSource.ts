import type { Session } from "../session";
import type { Observer, Unsubscribe } from "./listen";

/** A Firestore listener that a screen can read with `useLiveSource`. */
export interface LiveSource<Value> {
  /** Identifies the query, including its parameters. */
  key: string;
  /** Keeps the last value in SQLite, for reading offline. */
  isStored?: boolean;
  listen(session: Session, observer: Observer<Value>): Unsubscribe;
}

/** Reports the stored value first, if the server has not answered by then, and then each live value. */
export function watchSource<Value>(
  session: Session,
  source: LiveSource<Value>,
  observer: Observer<Value>,
): Unsubscribe {
  if (!source.isStored) return source.listen(session, observer);

  const storageKey = `snapshot/${source.key}`;
  let needsStoredValue = true;
  session.store.getValue<Value>(storageKey).then((value) => {
    if (needsStoredValue && value !== undefined) observer.next(value);
  }, observer.error);

  const unsubscribe = source.listen(session, {
    next(value) {
      needsStoredValue = false;
      observer.next(value);
      session.store.setValue(storageKey, value).catch(observer.error);
    },
    error: observer.error,
  });
  return () => {
    needsStoredValue = false;
    unsubscribe();
  };
}
