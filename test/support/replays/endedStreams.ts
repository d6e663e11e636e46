import "../environment";

import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { getLocalPath, getRecordingPath, toStorePath } from "@hatchport/dev/recordings/recordingFiles";
import { createDevRecordingStore } from "@hatchport/dev/recordings/recordingStore";
import type { TraderAccount } from "@hatchport/dev/seed/traders";
import type { Caption, ReplayInfo, Stream, StreamHistoryEntry } from "@hatchport/domain";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { getStreamRef } from "@hatchport/functions/live/references";
import { runInTemporaryDirectory } from "@hatchport/functions/replays/composition/ffmpeg";

import { createClip, createHistoryEntry, RED } from "./clips";

interface EndedStreamOptions {
  durationMs?: number;
  isRecorded?: boolean;
  replay?: ReplayInfo;
  pins?: Pick<StreamHistoryEntry, "offsetMs" | "pinnedItem">[];
  pulseTimesMs?: number[];
}

/** Stores an ended stream with `host` alone on stage, and returns its id. No composition is started. */
export async function createEndedStream(
  host: TraderAccount,
  { durationMs = 400, isRecorded = true, replay, pins = [], pulseTimesMs }: EndedStreamOptions = {},
) {
  const streamId = randomUUID();
  const startedAt = Date.now() - durationMs;
  const entry = createHistoryEntry(0, "grid", [{ ...RED, userId: host.id }]);
  const stream: Partial<Stream> = {
    hostId: host.id,
    host: { displayName: host.displayName, country: host.country },
    title: "Hatchling tour",
    sourceLang: "en",
    state: "ended",
    startedAt,
    endedAt: startedAt + durationMs,
    replay,
  };
  await getStreamRef(streamId).set(encodeDocument(stream));
  for (const change of [{}, ...pins]) {
    await getStreamRef(streamId)
      .collection("history")
      .add(encodeDocument({ ...entry, ...change }));
  }
  if (isRecorded) {
    await runInTemporaryDirectory(async (directory) => {
      const clip = await createClip(directory, RED, { startMs: 0, endMs: durationMs, pulseTimesMs });
      const storePath = getRecordingPath(streamId, host.id, startedAt);
      await createDevRecordingStore().uploadFile(path.join(directory, clip.path), storePath);
    });
  }
  return streamId;
}

/** Stores a caption as the live stream leaves it when nobody watched in another language. */
export async function addCaption(streamId: string, overrides: Partial<Caption> = {}) {
  const caption: Omit<Caption, "id"> = {
    streamId,
    speakerId: "speaker",
    text: "Is she eating?",
    lang: "en",
    offsetMs: 0,
    durationMs: 500,
    at: Date.now(),
    translations: {},
    translationFailed: false,
    ...overrides,
  };
  return (await getStreamRef(streamId).collection("captions").add(encodeDocument(caption))).id;
}

export async function listStoredNames(streamId: string) {
  const directory = getLocalPath(streamId);
  return existsSync(directory)
    ? (await readdir(directory, { recursive: true })).filter(path.extname).sort()
    : [];
}

export function getReplayFile({ replayUrl }: Stream) {
  return getLocalPath(toStorePath(replayUrl!));
}
