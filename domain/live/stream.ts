import * as z from "zod";

import type { ListingRef } from "../chat";
import { languageSchema, type Language, type Translatable } from "../languages";
import type { ReplayInfo } from "../replays";
import type { TraderSummary } from "../users";
import type { StageLayout } from "./stageLayout";

export const MAX_STAGE_SIZE = 4;
export const MAX_STREAM_TITLE_LENGTH = 100;

/** The fields that a host fills in before going live. */
export const streamDetailsSchema = z.object({
  title: z.string().trim().min(1, "required").max(MAX_STREAM_TITLE_LENGTH, "tooLong"),
  sourceLang: languageSchema,
});

export type StreamDetails = z.infer<typeof streamDetailsSchema>;

/** A copy of the inventory item as it was when the host pinned it. */
export type PinnedItem = ListingRef & { itemId: string };

/** The document `streams/{id}`, written only by the server. */
export interface Stream extends StreamDetails {
  id: string;
  hostId: string;
  host: TraderSummary;
  /** Missing until the server has translated the current `title`. */
  titleTranslation?: Translatable;
  state: "scheduled" | "live" | "ended";
  layout: StageLayout;
  /** The host first, then the guests in the order in which they joined. Empty while scheduled. */
  stageUserIds: string[];
  /** The display name of each user in `stageUserIds`. */
  stageNames: Record<string, string>;
  invitedUserIds: string[];
  /** Users who may neither chat nor ask to join the stage. */
  silencedUserIds: string[];
  pinnedItem: PinnedItem | null;
  viewerCount: number;
  viewerCountUpdatedAt?: number;
  createdAt: number;
  scheduledAt?: number;
  startedAt?: number;
  endedAt?: number;
  replayUrl?: string;
  replay?: ReplayInfo;
}

/** The document `streams/{id}/history/{entryId}`: the whole stage after each change, from offset 0. */
export interface StreamHistoryEntry {
  at: number;
  /** Milliseconds since `Stream.startedAt`. */
  offsetMs: number;
  stageUserIds: string[];
  layout: StageLayout;
  names: Record<string, string>;
  pinnedItem: PinnedItem | null;
}

export type StreamRole = "host" | "guest" | "viewer";

export function getStreamRole(stream: Stream, userId: string): StreamRole {
  if (stream.hostId === userId) return "host";
  return stream.stageUserIds.includes(userId) ? "guest" : "viewer";
}

/** The host speaks the stream's language, and a guest the language of their profile. */
export function getSpokenLanguage(stream: Stream, speaker: { id: string; language: Language }): Language {
  return stream.hostId === speaker.id ? stream.sourceLang : speaker.language;
}
