import type { SpeechFailure, SpeechRecognizer } from "@/types/speechRecognizer";

import { getBackoffDelayMs } from "../sync/backoff";
import { TranscriptSegmenter, type SpeechSegment } from "./transcriptSegmenter";

const RESTART_DELAY_MS = 200;
export const FIRST_RESULT_TIMEOUT_MS = 45_000;

/** `noSpeech` covers Android, which can feed the recognizer silence while the stream holds the microphone. */
export type CaptionFailure = SpeechFailure | "noSpeech";

export interface CaptionerListener {
  onSegment(segment: SpeechSegment): void;
  /** Reports why there are no captions, or undefined once speech is recognized again. */
  onFailureChange(failure: CaptionFailure | undefined): void;
}

/** Turns speech into caption segments and restarts a recognizer that stops. Returns the function that stops it. */
export function startCaptioner(
  recognizer: SpeechRecognizer,
  locale: string,
  listener: CaptionerListener,
): () => void {
  const segmenter = new TranscriptSegmenter(listener.onSegment);
  const firstResultTimer = setTimeout(() => listener.onFailureChange("noSpeech"), FIRST_RESULT_TIMEOUT_MS);
  let failureCount = 0;
  let hasRecognizedSpeech = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRecognition: () => void;

  function reportStatus(failure: SpeechFailure | undefined): void {
    clearTimeout(firstResultTimer);
    listener.onFailureChange(failure);
  }

  function startRecognition(): void {
    stopRecognition = recognizer.start(locale, {
      onResult(result) {
        failureCount = 0;
        hasRecognizedSpeech = true;
        reportStatus(undefined);
        segmenter.addResult(result);
      },
      onEnd(cause) {
        // iOS also reports a recognizer as unavailable while it cannot reach its service.
        const failure = cause === "unavailable" && hasRecognizedSpeech ? "interrupted" : cause;
        segmenter.endUtterance();
        if (failure) reportStatus(failure);
        if (failure === "denied" || failure === "unavailable") return;
        restartTimer = setTimeout(
          startRecognition,
          failure ? getBackoffDelayMs(failureCount++) : RESTART_DELAY_MS,
        );
      },
    });
  }

  startRecognition();
  return () => {
    clearTimeout(firstResultTimer);
    clearTimeout(restartTimer);
    stopRecognition();
    segmenter.endUtterance();
  };
}
