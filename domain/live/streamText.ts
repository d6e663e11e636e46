import type { Language, Translatable } from "../languages";

// firestore.rules repeats these limits.
export const MAX_CAPTION_LENGTH = 300;
export const MAX_CAPTION_DURATION_MS = 30_000;
export const MAX_CHAT_LINE_LENGTH = 300;

/** Text said or typed in a stream. Its author creates it and the server adds the translations. */
export interface StreamText extends Omit<Translatable, "sourceLang"> {
  id: string;
  text: string;
  lang: Language;
  at: number;
}

/** The document `streams/{id}/captions/{captionId}`. */
export interface Caption extends StreamText {
  streamId: string;
  speakerId: string;
  /** How long the speaker took to say `text`. */
  durationMs: number;
  /**
   * When the speech began, in milliseconds since `Stream.startedAt`. The server derives it from its own
   * clock, so a query ordered by `offsetMs` returns only the captions that the server has processed.
   */
  offsetMs: number;
}

/** The document `streams/{id}/room/captions`, written only by the server while the stream is live. */
export interface CaptionFeed {
  latestBySpeaker: Record<string, Caption>;
}

/** The document `streams/{id}/chat/{lineId}`. */
export interface ChatLine extends StreamText {
  authorId: string;
  authorName: string;
}

export function toTranslatable({ lang, translations, translationFailed }: StreamText): Translatable {
  return { sourceLang: lang, translations, translationFailed };
}
