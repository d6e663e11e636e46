import { AppError } from "@hatchport/domain";

import type { Session } from "../session";
import { getBackoffDelayMs } from "../sync/backoff";
import type { Unsubscribe } from "../sync/listen";
import { runUploadJob } from "./runUploadJob";
import {
  listUploadJobs,
  setUploadProgress,
  UPLOAD_JOBS,
  type UploadJob,
  type UploadProgress,
} from "./uploadJobs";

const MAX_CONCURRENT_JOBS = 3;
const TRANSIENT_ERROR_CODES = ["offline", "rateLimited", "signedOut", "timeout", "unreachable"];

function toFailureProgress(error: unknown): UploadProgress {
  if (!(error instanceof AppError) || TRANSIENT_ERROR_CODES.includes(error.code))
    return { status: "retrying" };
  return { status: "refused", refusal: { code: error.code, params: error.params } };
}

/** Runs the stored upload jobs whenever the device is online. Returns the function that stops it. */
export function startUploadSync(session: Session): Unsubscribe {
  const lifetime = new AbortController();
  const activeSubjectIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleRetry(jobId: string): void {
    const failureCount = failureCounts.get(jobId) ?? 0;
    failureCounts.set(jobId, failureCount + 1);
    clearTimeout(backoffTimers.get(jobId));
    const timer = setTimeout(() => {
      backoffTimers.delete(jobId);
      void startReadyJobs();
    }, getBackoffDelayMs(failureCount));
    backoffTimers.set(jobId, timer);
  }

  function cancelBackoffTimers(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
  }

  async function attemptJob(job: UploadJob): Promise<void> {
    activeSubjectIds.add(job.subjectId);
    try {
      await runUploadJob(session, job, lifetime.signal);
    } catch (error) {
      if (lifetime.signal.aborted) return;
      scheduleRetry(job.id);
      await setUploadProgress(session, job.id, toFailureProgress(error));
    } finally {
      activeSubjectIds.delete(job.subjectId);
    }
    await startReadyJobs();
  }

  async function startReadyJobs(): Promise<void> {
    const jobs = (await listUploadJobs(session)).filter(({ status }) => status !== "refused");
    if (lifetime.signal.aborted || !session.connectivity.getState().isOnline) return;
    const blockedSubjectIds = new Set(activeSubjectIds);
    for (const job of jobs) {
      const isInBackoff = job.status === "retrying" && backoffTimers.has(job.id);
      const hasCapacity = activeSubjectIds.size < MAX_CONCURRENT_JOBS;
      if (hasCapacity && !isInBackoff && !blockedSubjectIds.has(job.subjectId)) void attemptJob(job);
      blockedSubjectIds.add(job.subjectId);
    }
  }

  const unsubscribeFromStore = session.store.subscribe((collectionName) => {
    if (collectionName === UPLOAD_JOBS.name) void startReadyJobs();
  });
  const unsubscribeFromConnectivity = session.connectivity.subscribe(() => {
    cancelBackoffTimers();
    void startReadyJobs();
  });
  void startReadyJobs();

  return () => {
    lifetime.abort();
    cancelBackoffTimers();
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
  };
}
