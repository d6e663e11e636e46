import type { Language } from "../languages";
import type { TraderSummary } from "../users";

export const HOST_HEARTBEAT_INTERVAL_MS = 4_000;
/** Counted from the first heartbeat that the host misses. */
export const HOST_ABSENCE_TIMEOUT_MS = 60_000;
export const PRESENCE_INTERVAL_MS = 15_000;
export const PRESENCE_TIMEOUT_MS = 45_000;
export const VIEWER_COUNT_INTERVAL_MS = 10_000;

/** The document `streams/{id}/presence/{uid}`, which everyone in the room rewrites as their heartbeat. */
export interface Presence extends TraderSummary {
  id: string;
  /** The language in which the user reads captions and chat. */
  language: Language;
  at: number;
}

/** The document `streams/{id}/requests/{uid}`. Only the server sets `declined`. */
export interface StageRequest extends TraderSummary {
  id: string;
  state: "pending" | "declined";
  at: number;
}

export function isPresent(presence: Presence | undefined, now: number): presence is Presence {
  return presence !== undefined && now - presence.at < PRESENCE_TIMEOUT_MS;
}
