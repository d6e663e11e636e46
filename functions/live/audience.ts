import {
  isPresent,
  LANGUAGE_CODES,
  PRESENCE_TIMEOUT_MS,
  removeGuests,
  VIEWER_COUNT_INTERVAL_MS,
  type Language,
  type Presence,
  type Stream,
} from "@hatchport/domain";
import { Timestamp, type Query } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument } from "../common/firestore";
import { getStreamRef } from "./references";
import { updateLiveStream } from "./updateLiveStream";

// Presence is always read outside transactions, so that no lock delays a viewer's heartbeat.

function queryPresentUsers(streamId: string, now: number): Query {
  const cutoff = Timestamp.fromMillis(now - PRESENCE_TIMEOUT_MS);
  return getStreamRef(streamId).collection("presence").where("at", ">", cutoff);
}

/** Returns the user's presence, or undefined when they are not in the room. */
export async function findPresence(
  streamId: string,
  userId: string,
  now: number,
): Promise<Presence | undefined> {
  const snapshot = await getStreamRef(streamId).collection("presence").doc(userId).get();
  const presence = decodeSnapshot<Presence>(snapshot);
  return isPresent(presence, now) ? presence : undefined;
}

/** Costs one read for each supported language, whatever the size of the audience. */
export async function listWatchedLanguages(streamId: string, now: number): Promise<Language[]> {
  const presentUsers = queryPresentUsers(streamId, now).limit(1);
  const snapshots = await Promise.all(
    LANGUAGE_CODES.map((language) => presentUsers.where("language", "==", language).get()),
  );
  return LANGUAGE_CODES.filter((_language, index) => !snapshots[index].empty);
}

export async function removeAbsentGuests(stream: Stream, now: number): Promise<void> {
  const guestIds = stream.stageUserIds.filter((userId) => userId !== stream.hostId);
  const presences = await Promise.all(guestIds.map((userId) => findPresence(stream.id, userId, now)));
  const absentIds = guestIds.filter((_userId, index) => !presences[index]);
  if (absentIds.length > 0) await updateLiveStream(stream.id, (current) => removeGuests(current, absentIds));
}

/** Writes a changed count at most once in `VIEWER_COUNT_INTERVAL_MS`, since every viewer reads the write. */
export async function updateViewerCount(stream: Stream, now: number): Promise<void> {
  if (now - (stream.viewerCountUpdatedAt ?? 0) < VIEWER_COUNT_INTERVAL_MS) return;
  const { count } = (await queryPresentUsers(stream.id, now).count().get()).data();
  const viewerCount = Math.max(0, count - stream.stageUserIds.length);
  if (viewerCount === stream.viewerCount) return;
  await getStreamRef(stream.id).update(encodeDocument({ viewerCount, viewerCountUpdatedAt: now }));
}
