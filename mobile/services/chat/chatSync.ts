import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { syncBlocks } from "./blockService";
import { CONVERSATIONS, READ_MARKERS } from "./conversationService";
import { startMessagePrefetch } from "./messagePrefetch";
import { syncReadMarkers } from "./readMarkerService";

export function startChatSync(session: Session): Unsubscribe {
  const stopFunctions = [
    new Mirror(session, CONVERSATIONS).start(),
    new Mirror(session, READ_MARKERS).start(),
    syncBlocks(session),
    syncReadMarkers(session),
    startMessagePrefetch(session),
    session.outbox.start(),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
