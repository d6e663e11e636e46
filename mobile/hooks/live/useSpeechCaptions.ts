import { getSpokenLanguage, LANGUAGES, type Stream } from "@hatchport/domain";
import { useCallback, useEffect, useState } from "react";

import { startCaptioner, type CaptionFailure } from "@/services/live/captioner";
import { sendCaption } from "@/services/live/captionService";
import type { SpeechSegment } from "@/services/live/transcriptSegmenter";

import { usePorts, useProfile, useSession } from "../useAppContext";

export interface SpeechCaptions {
  failure?: CaptionFailure;
  retry(): void;
  sendText(text: string): void;
}

/** Captions the user's own speech while the component is mounted. */
export function useSpeechCaptions(stream: Stream): SpeechCaptions {
  const session = useSession();
  const { speechRecognizer } = usePorts();
  const language = getSpokenLanguage(stream, useProfile());
  const [failure, setFailure] = useState<CaptionFailure>();
  const [attemptCount, setAttemptCount] = useState(0);

  const sendSegment = useCallback(
    (segment: SpeechSegment) => {
      // A caption is not sent again, because it would arrive out of step with the speech.
      sendCaption(session, stream.id, language, segment).catch((error) =>
        console.warn("sendCaption failed", error),
      );
    },
    [session, stream.id, language],
  );

  useEffect(
    () =>
      startCaptioner(speechRecognizer, LANGUAGES[language].speechLocale, {
        onSegment: sendSegment,
        onFailureChange: setFailure,
      }),
    [speechRecognizer, language, sendSegment, attemptCount],
  );

  return {
    failure,
    retry() {
      setFailure(undefined);
      setAttemptCount(attemptCount + 1);
    },
    sendText: (text) => sendSegment({ text, durationMs: 0 }),
  };
}
