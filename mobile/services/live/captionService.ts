import { MAX_CAPTION_DURATION_MS, type Caption, type CaptionFeed, type Language } from "@hatchport/domain";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";

import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import { listenToDocument, type Unsubscribe } from "../sync/listen";
import { getStreamCollection } from "./streamService";
import type { SpeechSegment } from "./transcriptSegmenter";

export function sendCaption(
  session: Session,
  streamId: string,
  lang: Language,
  segment: SpeechSegment,
): Promise<void> {
  const captionRef = doc(getStreamCollection(session, streamId, "captions"), session.createId());
  return confirmWrite(session, () =>
    setDoc(captionRef, {
      streamId,
      speakerId: session.userId,
      text: segment.text,
      durationMs: Math.min(Math.max(segment.durationMs, 0), MAX_CAPTION_DURATION_MS),
      lang,
      translations: {},
      at: serverTimestamp(),
    }),
  );
}

/** Reports each speaker's latest caption, except those spoken before the listener started. */
export function listenToNewCaptions(
  session: Session,
  streamId: string,
  onCaptions: (captions: Caption[]) => void,
  onError?: (error: Error) => void,
): Unsubscribe {
  let initialIds: string[] | undefined;
  return listenToDocument<CaptionFeed>(doc(getStreamCollection(session, streamId, "room"), "captions"), {
    next(feed) {
      const captions = Object.values(feed?.latestBySpeaker ?? {});
      const oldIds = (initialIds ??= captions.map(({ id }) => id));
      onCaptions(captions.filter(({ id }) => !oldIds.includes(id)));
    },
    error: onError,
  });
}
