import type { Language } from "../languages";
import type { Caption, PinnedItem, StreamHistoryEntry } from "../live";

/** How long a caption stays after its speech has ended. */
const CAPTION_HOLD_MS = 3000;

export interface ReplayChapter {
  startMs: number;
  endMs: number;
  pinnedItem: PinnedItem;
}

/** Returns one chapter for each period in which an item was pinned. `history` is ordered by offset. */
export function getReplayChapters(history: StreamHistoryEntry[], durationMs: number): ReplayChapter[] {
  const pinChanges = history.filter(
    (entry, index) => entry.pinnedItem?.itemId !== history[index - 1]?.pinnedItem?.itemId,
  );
  return pinChanges.flatMap(({ offsetMs, pinnedItem }, index) =>
    pinnedItem ? { startMs: offsetMs, endMs: pinChanges[index + 1]?.offsetMs ?? durationMs, pinnedItem } : [],
  );
}

/** Returns the latest of `captions`, ordered by offset, that is on screen at `positionMs`. */
export function findCaptionAt(captions: Caption[], positionMs: number): Caption | undefined {
  return captions.findLast(
    ({ offsetMs, durationMs }) =>
      offsetMs <= positionMs && positionMs < offsetMs + durationMs + CAPTION_HOLD_MS,
  );
}

export function needsTranslation({ lang, translations }: Caption, language: Language): boolean {
  return lang !== language && translations[language] === undefined;
}

/** Returns the stage at `positionMs`. `history` is ordered by offset. */
export function findStageAt(
  history: StreamHistoryEntry[],
  positionMs: number,
): StreamHistoryEntry | undefined {
  return history.findLast((entry) => entry.offsetMs <= positionMs);
}

/** Formats a duration as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatPlaybackTime(timeMs: number): string {
  const seconds = Math.floor(Math.max(0, timeMs) / 1000);
  const fields = [Math.floor(seconds / 60) % 60, seconds % 60];
  if (seconds >= 3600) fields.unshift(Math.floor(seconds / 3600));
  return fields.map((field, index) => String(field).padStart(index === 0 ? 1 : 2, "0")).join(":");
}
