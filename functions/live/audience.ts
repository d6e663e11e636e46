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

import { decodeSnapshot } from "../common/firestore";
import { getStreamRef } from "./references";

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

async function listAbsentGuestIds(stream: Stream, now: number): Promise<string[]> {
  const guestIds = stream.stageUserIds.filter((userId) => userId !== stream.hostId);
  const presences = await Promise.all(guestIds.map((userId) => findPresence(stream.id, userId, now)));
  return guestIds.filter((_userId, index) => !presences[index]);
}

/** Returns the changes that free the seats of absent guests and, at most every 10 s, update the viewer count. */
export async function getAudienceChanges(stream: Stream, now: number): Promise<Partial<Stream>> {
  const membership = removeGuests(stream, await listAbsentGuestIds(stream, now));
  if (now - (stream.viewerCountUpdatedAt ?? 0) < VIEWER_COUNT_INTERVAL_MS) return membership;

  const { count } = (await queryPresentUsers(stream.id, now).count().get()).data();
  const viewerCount = Math.max(0, count - membership.stageUserIds.length);
  if (viewerCount === stream.viewerCount) return membership;
  return { ...membership, viewerCount, viewerCountUpdatedAt: now };
}
