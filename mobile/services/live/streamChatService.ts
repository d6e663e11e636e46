import { AppError, type ChatLine, type ProfileFormValues } from "@hatchport/domain";
import { doc, limitToLast, orderBy, query, serverTimestamp, writeBatch } from "firebase/firestore";

import type { Session } from "../session";
import { listenToQuery } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";
import { getStreamCollection, writeToStream } from "./streamService";

const MAX_VISIBLE_LINES = 30;

/** The newest lines, oldest first. */
export function getChatLinesSource(streamId: string): LiveSource<ChatLine[]> {
  const constraints = [orderBy("at"), limitToLast(MAX_VISIBLE_LINES)];
  return {
    key: `streamChat/${streamId}`,
    listen: (session, observer) =>
      listenToQuery(query(getStreamCollection(session, streamId, "chat"), ...constraints), observer),
  };
}

/** Throws `silenced`, `streamNotLive`, or `chatRefused` for a second line within a second or a block. */
export function sendChatLine(
  session: Session,
  streamId: string,
  author: ProfileFormValues,
  text: string,
): Promise<void> {
  const lineId = session.createId();
  const at = serverTimestamp();
  const batch = writeBatch(session.firestore)
    .set(doc(getStreamCollection(session, streamId, "chatThrottles"), session.userId), { lineId, at })
    .set(doc(getStreamCollection(session, streamId, "chat"), lineId), {
      authorId: session.userId,
      authorName: author.displayName,
      text,
      lang: author.language,
      translations: {},
      at,
    });
  return writeToStream(
    session,
    streamId,
    () => batch.commit(),
    () => new AppError("chatRefused", `The rules refused the line of userId=${session.userId}`),
  );
}
