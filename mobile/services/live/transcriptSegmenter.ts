import type { SpeechResult } from "@/types/speechRecognizer";

import { findResumeIndex, isNewUtterance, joinIntoCaptions, splitTranscript } from "./transcriptTokens";

export const SPEECH_PAUSE_MS = 1200;
const MAX_SEGMENT_DURATION_MS = 4000;

export interface SpeechSegment {
  text: string;
  /** The time from the first word of `text` until the segment was emitted. */
  durationMs: number;
}

/** Cuts a growing transcript into segments at a final result, at a pause, or after 4 s of unbroken speech. */
export class TranscriptSegmenter {
  private tokens: string[] = [];
  private emittedCount = 0;
  private segmentStartTime: number | undefined;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly onSegment: (segment: SpeechSegment) => void;

  constructor(onSegment: (segment: SpeechSegment) => void) {
    this.onSegment = onSegment;
  }

  addResult({ transcript, isFinal }: SpeechResult): void {
    const tokens = splitTranscript(transcript);
    if (tokens.length > 0 && tokens.join("") !== this.tokens.join("")) this.replaceTokens(tokens);
    if (isFinal) return this.endUtterance();
    // The last token is held back, because it may be the first half of a word.
    if (this.getSegmentDuration() >= MAX_SEGMENT_DURATION_MS) this.emitTokens(this.tokens.length - 1);
  }

  /** Emits whatever is pending. The next result starts a new transcript. */
  endUtterance(): void {
    clearTimeout(this.pauseTimer);
    this.emitTokens(this.tokens.length);
    this.tokens = [];
    this.emittedCount = 0;
    this.segmentStartTime = undefined;
  }

  private replaceTokens(tokens: string[]): void {
    if (isNewUtterance(this.tokens, tokens)) {
      // A replacement of similar length corrects the pending words, and a much shorter one follows them.
      if (tokens.length < this.tokens.length / 3) this.endUtterance();
      this.emittedCount = 0;
    }
    this.emittedCount = findResumeIndex(this.tokens.slice(0, this.emittedCount), tokens);
    this.tokens = tokens;
    if (this.emittedCount < tokens.length) this.segmentStartTime ??= Date.now();
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => this.emitTokens(this.tokens.length), SPEECH_PAUSE_MS);
  }

  private getSegmentDuration(): number {
    return Date.now() - (this.segmentStartTime ?? Date.now());
  }

  private emitTokens(endIndex: number): void {
    if (endIndex <= this.emittedCount) return;
    const texts = joinIntoCaptions(this.tokens.slice(this.emittedCount, endIndex));
    const durationMs = this.getSegmentDuration();
    this.emittedCount = endIndex;
    this.segmentStartTime = endIndex < this.tokens.length ? Date.now() : undefined;
    texts.forEach((text, index) =>
      this.onSegment({ text, durationMs: Math.round(durationMs * (1 - index / texts.length)) }),
    );
  }
}
