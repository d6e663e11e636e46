import { AppError, runWithTimeout, validateMediaFile } from "@hatchport/domain";

import type { Session } from "../session";
import { requireMediaStore } from "./requireMediaStore";
import { finishUpload } from "./uploadFinishers";
import { removeUpload, UPLOAD_JOBS, type UploadJob } from "./uploadJobs";

const BASE_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 10;

async function uploadFile(session: Session, path: string): Promise<void> {
  const bytes = await session.store.getBlob(path);
  if (!bytes) throw new AppError("notFound", `No content is stored for path=${path}`);
  const timeoutMs = BASE_TIMEOUT_MS + bytes.length / MIN_BYTES_PER_MS;
  await runWithTimeout(requireMediaStore(session).put(path, bytes, validateMediaFile(bytes)), timeoutMs);
}

/** Uploads a job's files and finishes it, unless the user removed it or `signal` was aborted meanwhile. */
export async function runUploadJob(session: Session, job: UploadJob, signal: AbortSignal): Promise<void> {
  for (const path of job.paths) {
    await uploadFile(session, path);
    if (signal.aborted) return;
  }
  const currentJob = await session.store.getDocument(UPLOAD_JOBS, job.id);
  if (currentJob?.sequence !== job.sequence) return;
  await finishUpload(session, job);
  await removeUpload(session, job);
}
