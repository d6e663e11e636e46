import * as z from "zod";

import { documentIdSchema } from "../common";
import { languageSchema } from "../languages";

/** Longer than all attempts of one composition task together. */
export const REPLAY_STALL_TIMEOUT_MS = 2 * 60 * 60 * 1000;
/** The longest replay whose files fit in the memory of the task that assembles them. */
export const MAX_REPLAY_DURATION_MS = 6 * 60 * 60 * 1000;
export const MAX_CAPTIONS_PER_REQUEST = 20;

/** `unavailable`: the server has no recording store or no ffmpeg. */
export type ReplayFailure = "unavailable" | "notRecorded" | "compositionFailed";

interface ReplayFields {
  updatedAt: number;
}

export interface PreparingReplay extends ReplayFields {
  state: "preparing";
  segmentCount: number;
  composedSegmentIndexes: number[];
}

export interface ReadyReplay extends ReplayFields {
  state: "ready";
  durationMs: number;
  posterUrl: string;
}

export interface FailedReplay extends ReplayFields {
  state: "failed";
  failure: ReplayFailure;
}

export interface DeletingReplay extends ReplayFields {
  state: "deleting";
}

/** The field `replay` of an ended stream, written only by the server. A ready one also has `replayUrl`. */
export type ReplayInfo = PreparingReplay | ReadyReplay | FailedReplay | DeletingReplay;

/** Reports a stalled composition as failed, because a task that the platform kills cannot store its failure. */
export function getCurrentReplay(replay: ReplayInfo, now: number): ReplayInfo {
  const isStalled = replay.state === "preparing" && now - replay.updatedAt > REPLAY_STALL_TIMEOUT_MS;
  return isStalled ? { state: "failed", failure: "compositionFailed", updatedAt: replay.updatedAt } : replay;
}

/** Returns a percentage in which the final assembly counts as one more segment. */
export function getReplayProgress({ segmentCount, composedSegmentIndexes }: PreparingReplay): number {
  return Math.floor((100 * composedSegmentIndexes.length) / (segmentCount + 1));
}

export const replayCommandSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["retry", "delete"]), streamId: documentIdSchema }),
  z.object({
    type: z.literal("translateCaptions"),
    streamId: documentIdSchema,
    captionIds: z.array(documentIdSchema).min(1).max(MAX_CAPTIONS_PER_REQUEST),
    language: languageSchema,
  }),
]);

export type ReplayCommand = z.infer<typeof replayCommandSchema>;
export type TranslateCaptionsCommand = Extract<ReplayCommand, { type: "translateCaptions" }>;
