const WINDOW_MS = 60 * 60 * 1000;

/** Counts operations for one hour from the first of them. */
export interface RateWindow {
  count: number;
  expiresAt: number;
}

/** Adds `cost` to `window`, or to a new window if that has expired. */
export function increaseRateWindow(window: RateWindow | undefined, now: number, cost = 1): RateWindow {
  if (!window || window.expiresAt <= now) return { count: cost, expiresAt: now + WINDOW_MS };
  return { count: window.count + cost, expiresAt: window.expiresAt };
}

export function getMinutesUntilExpiry({ expiresAt }: RateWindow, now: number): number {
  return Math.max(0, Math.ceil((expiresAt - now) / 60_000));
}
