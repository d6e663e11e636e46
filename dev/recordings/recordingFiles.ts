import path from "node:path";

import { AppError } from "@hatchport/domain";
import type { Recording } from "@hatchport/functions/replays/recordingStore";

import { DATA_DIRECTORY } from "../stack/settings";

export const RECORDINGS_DIRECTORY = path.join(DATA_DIRECTORY, "recordings");

const URL_PREFIX = "recording://";
const STORE_PATH_PATTERN = /^[\w-]+(\/[\w-][\w.-]*)*$/;
const RECORDING_NAME_PATTERN = /^(?<userId>[\w-]+)\.(?<startedAt>\d+)\.webm$/;

/** Returns the absolute path of `storePath`, which cannot leave the recordings directory. */
export function getLocalPath(storePath: string): string {
  if (!STORE_PATH_PATTERN.test(storePath)) {
    throw new AppError("invalidInput", `storePath=${storePath} is not a path in the recording store`);
  }
  return path.join(RECORDINGS_DIRECTORY, storePath);
}

export function getRecordingDirectory(streamId: string): string {
  return `${streamId}/recordings`;
}

export function getRecordingPath(streamId: string, userId: string, startedAt: number): string {
  return `${getRecordingDirectory(streamId)}/${userId}.${startedAt}.webm`;
}

/** The inverse of `getRecordingPath`. Returns undefined for any other file name. */
export function parseRecordingName(
  streamId: string,
  fileName: string,
): Omit<Recording, "endedAt"> | undefined {
  const fields = RECORDING_NAME_PATTERN.exec(fileName)?.groups;
  if (!fields) return undefined;
  const startedAt = Number(fields.startedAt);
  return { path: getRecordingPath(streamId, fields.userId, startedAt), userId: fields.userId, startedAt };
}

export function toRecordingUrl(storePath: string): string {
  return URL_PREFIX + storePath;
}

export function toStorePath(recordingUrl: string): string {
  return recordingUrl.replace(URL_PREFIX, "");
}
