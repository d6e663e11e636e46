import { MAX_CAPTION_DURATION_MS, type Caption, type Language } from "@hatchport/domain";
import { doc, limit, orderBy, query, serverTimestamp, setDoc } from "firebase/firestore";

import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import { listenToQuery, type Unsubscribe } from "../sync/listen";
import { getStreamCollection } from "./streamService";
import type { SpeechSegment } from "./transcriptSegmenter";

/** Captions of four speakers overlap, so the newest to arrive need not have the highest offset. */
const RECENT_CAPTION_COUNT = 8;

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

/** Reports the recent captions that were spoken after the listener started, oldest first. */
export function listenToNewCaptions(
  session: Session,
  streamId: string,
  onCaptions: (captions: Caption[]) => void,
): Unsubscribe {
  const captionsRef = getStreamCollection(session, streamId, "captions");
  let initialIds: string[] | undefined;
  return listenToQuery<Caption>(
    query(captionsRef, orderBy("offsetMs", "desc"), limit(RECENT_CAPTION_COUNT)),
    {
      next(captions) {
        const oldIds = (initialIds ??= captions.map(({ id }) => id));
        const newCaptions = captions.filter(({ id }) => !oldIds.includes(id));
        onCaptions(newCaptions.sort((first, second) => first.at - second.at));
      },
    },
  );
}
