import {
  buildSearchPrefixes,
  toSearchPrefix,
  type ProfileFormValues,
  type ProfileSettings,
  type User,
} from "@hatchport/domain";
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import { decodeSnapshot, listenToDocument } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";

const MAX_TRADER_RESULTS = 25;

function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Reports null for a user who has no profile yet or deleted their account. */
export function getProfileSource(userId: string): LiveSource<User | null> {
  return {
    key: `users/${userId}`,
    isStored: true,
    listen: (session, observer) => listenToDocument(doc(session.firestore, "users", userId), observer),
  };
}

export function createProfile(session: Session, values: ProfileFormValues): Promise<void> {
  return confirmWrite(session, () =>
    setDoc(doc(session.firestore, "users", session.userId), {
      ...values,
      searchPrefixes: buildSearchPrefixes(values.displayName),
      timeZone: getDeviceTimeZone(),
      autoTranslate: true,
      notificationsEnabled: true,
      createdAt: serverTimestamp(),
    }),
  );
}

export function updateProfile(session: Session, changes: Partial<ProfileSettings>): Promise<void> {
  return confirmWrite(session, () =>
    updateDoc(doc(session.firestore, "users", session.userId), {
      ...changes,
      searchPrefixes: changes.displayName ? buildSearchPrefixes(changes.displayName) : undefined,
      timeZone: getDeviceTimeZone(),
    }),
  );
}

/** Finds other traders in whose name a word starts with `searchText`. */
export async function searchTraders(session: Session, searchText: string): Promise<User[]> {
  const { docs } = await getDocsFromServer(
    query(
      collection(session.firestore, "users"),
      where("searchPrefixes", "array-contains", toSearchPrefix(searchText)),
      limit(MAX_TRADER_RESULTS),
    ),
  );
  return docs
    .map(decodeSnapshot<User>)
    .filter((user) => user.id !== session.userId)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
