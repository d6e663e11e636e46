import type { ErrorParams } from "@hatchport/domain";

import type { PickedFile } from "@/types/pickedFile";

import type { Session } from "../session";
import type { LocalCollection } from "../storage/localStore";
import { requireMediaStore } from "./requireMediaStore";
import type { UploadPurpose } from "./uploadFinishers";

type UploadIdentity = UploadPurpose & {
  /** Enqueueing an id again replaces its job. */
  id: string;
  /** The conversation, item or deal whose screen shows the job. Jobs of one subject run in order. */
  subjectId: string;
};

export type UploadRequest = UploadIdentity & { files: { path: string; file: PickedFile }[] };

export interface UploadProgress {
  /** `retrying` follows a network failure and continues by itself; `refused` waits for the user. */
  status: "pending" | "retrying" | "refused";
  refusal?: { code: string; params: ErrorParams };
}

export type UploadJob = UploadIdentity &
  UploadProgress & { paths: string[]; firstFile?: Pick<PickedFile, "name" | "mime">; sequence: number };

export const UPLOAD_JOBS: LocalCollection<UploadJob> = {
  name: "uploadJobs",
  getSortKey: (job) => job.sequence,
};

/** Returns the jobs that have not finished, oldest first. */
export function listUploadJobs({ store }: Session): Promise<UploadJob[]> {
  return store.listDocuments(UPLOAD_JOBS, { orderBy: "sort_key, id" });
}

/** Resolves once the job and its files are in SQLite. `startUploadSync` then runs it. */
export async function enqueueUpload(session: Session, { files, ...identity }: UploadRequest): Promise<void> {
  requireMediaStore(session);
  for (const { path, file } of files) await session.store.setBlob(path, new Uint8Array(file.content));
  const lastJob = (await listUploadJobs(session)).at(-1);
  await session.store.putDocuments(UPLOAD_JOBS, [
    {
      ...identity,
      paths: files.map(({ path }) => path),
      firstFile: files.map(({ file }) => ({ name: file.name, mime: file.mime })).at(0),
      sequence: (lastJob?.sequence ?? 0) + 1,
      status: "pending",
    },
  ]);
}

/** Does nothing when the job has been removed. */
export async function setUploadProgress(
  { store }: Session,
  jobId: string,
  { status, refusal }: UploadProgress,
): Promise<void> {
  const job = await store.getDocument(UPLOAD_JOBS, jobId);
  if (job) await store.putDocuments(UPLOAD_JOBS, [{ ...job, status, refusal }]);
}

export function retryUpload(session: Session, jobId: string): Promise<void> {
  return setUploadProgress(session, jobId, { status: "pending" });
}

export async function removeUpload({ store }: Session, job: UploadJob): Promise<void> {
  await store.removeDocuments(UPLOAD_JOBS, [job.id]);
  await store.removeBlobs(job.paths);
}
