import { setTimeout as sleep } from "node:timers/promises";

/** Repeats `operation` until it does not throw. After `timeoutMs` its last error is thrown. */
export async function retryUntilSuccess<Result>(
  operation: () => Result | Promise<Result>,
  { timeoutMs = 120_000, intervalMs = 50 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(intervalMs);
    }
  }
}
