import type { SpeechFailure, SpeechRecognizer } from "@/types/speechRecognizer";

import { getBackoffDelayMs } from "../sync/backoff";
import { TranscriptSegmenter, type SpeechSegment } from "./transcriptSegmenter";

const RESTART_DELAY_MS = 200;

export interface CaptionerListener {
  onSegment(segment: SpeechSegment): void;
  /** Reports why there are no captions, or undefined once speech is recognized again. */
  onFailureChange(failure: SpeechFailure | undefined): void;
}

/** Turns speech into caption segments and restarts a recognizer that stops. Returns the function that stops it. */
export function startCaptioner(
  recognizer: SpeechRecognizer,
  locale: string,
  listener: CaptionerListener,
): () => void {
  const segmenter = new TranscriptSegmenter(listener.onSegment);
  let failureCount = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRecognition: () => void;

  function startRecognition(): void {
    stopRecognition = recognizer.start(locale, {
      onResult(result) {
        failureCount = 0;
        listener.onFailureChange(undefined);
        segmenter.addResult(result);
      },
      onEnd(failure) {
        segmenter.endUtterance();
        listener.onFailureChange(failure);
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
    clearTimeout(restartTimer);
    stopRecognition();
    segmenter.endUtterance();
  };
}
