import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

import type { Recording, RecordingStore } from "@hatchport/functions/replays/recordingStore";

import { getLocalPath, getRecordingDirectory, parseRecordingName, toRecordingUrl } from "./recordingFiles";

/** A frame is written after its capture, so a file's modification time bounds its end. */
async function listRecordings(streamId: string): Promise<Recording[]> {
  const directory = getLocalPath(getRecordingDirectory(streamId));
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const recordings = fileNames.flatMap((fileName) => parseRecordingName(streamId, fileName) ?? []);
  return Promise.all(
    recordings.map(async (recording) => {
      const { mtimeMs } = await stat(getLocalPath(recording.path));
      return { ...recording, endedAt: Math.ceil(mtimeMs) };
    }),
  );
}

async function uploadFile(localFile: string, storePath: string): Promise<string> {
  const destination = getLocalPath(storePath);
  const partialFile = `${destination}.${randomUUID()}.part`;
  await mkdir(path.dirname(destination), { recursive: true });
  await copyFile(localFile, partialFile);
  await rename(partialFile, destination);
  return toRecordingUrl(storePath);
}

/** Keeps recordings and replays in the stack's data directory, where the dev server records and serves them. */
export function createDevRecordingStore(): RecordingStore {
  return {
    listRecordings,
    uploadFile,
    downloadFile: async (storePath, localFile) => copyFile(getLocalPath(storePath), localFile),
    removePath: async (storePath) => rm(getLocalPath(storePath), { recursive: true, force: true }),
  };
}
