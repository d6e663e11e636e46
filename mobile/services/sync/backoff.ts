const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, for a `failureCount` that starts at 0. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Repeats `operation` until it succeeds or `signal` is aborted. It never rejects. */
export async function retryWithBackoff(
  operation: () => Promise<void>,
  signal: AbortSignal,
  onError?: (error: Error) => void,
): Promise<void> {
  for (let failureCount = 0; !signal.aborted; failureCount++) {
    try {
      return await operation();
    } catch (error) {
      onError?.(error as Error);
      await waitForDelay(getBackoffDelayMs(failureCount));
    }
  }
}
