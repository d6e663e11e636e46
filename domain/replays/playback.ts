import type { Language } from "../languages";
import type { Caption, PinnedItem, StreamHistoryEntry } from "../live";

/** How long a caption stays after its speech has ended. */
const CAPTION_HOLD_MS = 3000;
const MAX_SIMULTANEOUS_CAPTIONS = 2;

export interface ReplayChapter {
  startMs: number;
  pinnedItem: PinnedItem;
}

/** Returns one chapter for each time that an item was pinned. `history` is ordered by offset. */
export function getReplayChapters(history: StreamHistoryEntry[]): ReplayChapter[] {
  return history.flatMap(({ offsetMs, pinnedItem }, index) =>
    pinnedItem && pinnedItem.itemId !== history[index - 1]?.pinnedItem?.itemId
      ? { startMs: offsetMs, pinnedItem }
      : [],
  );
}

export function hasCaptionEnded({ offsetMs, durationMs }: Caption, positionMs: number): boolean {
  return positionMs >= offsetMs + durationMs + CAPTION_HOLD_MS;
}

/** Returns each speaker's latest caption that is on screen at `positionMs`. `captions` is ordered by offset. */
export function getCaptionsAt(captions: Caption[], positionMs: number): Caption[] {
  const active = captions.filter(
    (caption) => caption.offsetMs <= positionMs && !hasCaptionEnded(caption, positionMs),
  );
  return active
    .filter((caption) => caption === active.findLast(({ speakerId }) => speakerId === caption.speakerId))
    .slice(-MAX_SIMULTANEOUS_CAPTIONS);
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
