import "./environment";

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { decodeDocument, type Stream, type StreamDetails, type StreamHistoryEntry } from "@hatchport/domain";
import { getStreamRef } from "@hatchport/functions/live/references";
import { Timestamp } from "firebase-admin/firestore";

import { sendStreamCommand } from "@/services/live/streamService";

import type { Client } from "./clients";
import { retryUntilSuccess } from "./retryUntilSuccess";

const ONE_HOUR_MS = 3_600_000;

/** Starts a stream and returns its id. The host sends no heartbeats. */
export async function startStream(host: Client, details: Partial<StreamDetails> = {}) {
  const streamId = randomUUID();
  const defaults = { title: "Hatchling tour", sourceLang: host.account.language };
  await sendStreamCommand(host, streamId, { type: "start", ...defaults, ...details });
  await enterRoom(host, streamId);
  return streamId;
}

/** Waits for the one write to a new stream that the server makes in the background. */
export function waitForTitleTranslation(streamId: string) {
  return retryUntilSuccess(async () => assert.ok((await readStream(streamId)).titleTranslation));
}

/** Stores a presence dated `at`. The default outlasts any test, so it needs no heartbeat. */
export async function enterRoom(
  { account }: Pick<Client, "account">,
  streamId: string,
  at = Date.now() + ONE_HOUR_MS,
) {
  const { id, displayName, country, language } = account;
  await getStreamRef(streamId)
    .collection("presence")
    .doc(id)
    .set({ displayName, country, language, at: Timestamp.fromMillis(at) });
}

export async function seatGuest(host: Client, guest: Client, streamId: string) {
  await enterRoom(guest, streamId);
  await sendStreamCommand(host, streamId, { type: "invite", userId: guest.userId });
  await sendStreamCommand(guest, streamId, { type: "acceptInvitation" });
}

export async function readStream(streamId: string) {
  return decodeDocument<Stream>(await getStreamRef(streamId).get());
}

export async function readStreamCollection<Document>(streamId: string, name: string) {
  const { docs } = await getStreamRef(streamId).collection(name).orderBy("at").get();
  return docs.map((snapshot) => decodeDocument<Document>(snapshot));
}

export function readHistory(streamId: string) {
  return readStreamCollection<StreamHistoryEntry>(streamId, "history");
}
