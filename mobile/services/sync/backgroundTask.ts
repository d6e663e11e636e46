import type { LocalStore } from "../storage/localStore";
import { retryWithBackoff, waitForDelay } from "./backoff";
import type { Unsubscribe } from "./listen";

interface BackgroundTask {
  /** The task runs at the start, and again after a write to any of these. */
  collections: { name: string }[];
  /** Precedes each pass, so that screens query SQLite first and a burst of writes causes one pass. */
  delayMs: number;
  runPass(signal: AbortSignal): Promise<void>;
}

/** Runs one pass at a time, and retries a failed one with backoff. */
export function startBackgroundTask(
  store: LocalStore,
  { collections, delayMs, runPass }: BackgroundTask,
): Unsubscribe {
  const lifetime = new AbortController();
  let lastPass = Promise.resolve();
  let isPassScheduled = false;

  function schedulePass(): void {
    if (isPassScheduled) return;
    isPassScheduled = true;
    lastPass = lastPass.then(async () => {
      await waitForDelay(delayMs);
      isPassScheduled = false;
      await retryWithBackoff(() => runPass(lifetime.signal), lifetime.signal);
    });
  }

  schedulePass();
  const unsubscribe = store.subscribe((collectionName) => {
    if (collections.some(({ name }) => name === collectionName)) schedulePass();
  });
  return () => {
    lifetime.abort();
    unsubscribe();
  };
}
