import type { StreamHistoryEntry } from "@hatchport/domain";

/** Short enough that a task composes it in a small part of the platform's 30 minutes. */
export const MAX_SEGMENT_DURATION_MS = 2 * 60 * 1000;

/** Milliseconds since the stream started; `endMs` is exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Everything about a stream that its replay depends on. Both durations are whole numbers of frames. */
export interface ReplayTimeline {
  streamId: string;
  startedAt: number;
  durationMs: number;
  segmentDurationMs: number;
  /** Ordered by offset. */
  history: StreamHistoryEntry[];
}

export type StagePeriod = StreamHistoryEntry & Interval;

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function getSegments({ durationMs, segmentDurationMs }: ReplayTimeline): Interval[] {
  return Array.from({ length: Math.ceil(durationMs / segmentDurationMs) }, (_, index) => ({
    startMs: index * segmentDurationMs,
    endMs: Math.min(durationMs, (index + 1) * segmentDurationMs),
  }));
}

export function getStagePeriods({ history, durationMs }: ReplayTimeline): StagePeriod[] {
  const periods = history.map((entry, index) => ({
    ...entry,
    startMs: entry.offsetMs,
    endMs: Math.min(durationMs, history[index + 1]?.offsetMs ?? durationMs),
  }));
  return periods.filter(({ startMs, endMs }) => startMs < endMs);
}

/** Returns the middle of the period with the most stage time, summed over its people. */
export function getPosterTimeMs(timeline: ReplayTimeline): number {
  const getWeight = (period: StagePeriod): number =>
    period.stageUserIds.length * (period.endMs - period.startMs);
  const [period] = getStagePeriods(timeline).sort((first, second) => getWeight(second) - getWeight(first));
  return period ? (period.startMs + period.endMs) / 2 : 0;
}
