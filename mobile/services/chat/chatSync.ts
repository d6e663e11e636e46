import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { syncBlocks } from "./blockService";
import { CONVERSATIONS, READ_MARKERS, uploadUnconfirmedReadMarkers } from "./conversationService";

export function startChatSync(session: Session): Unsubscribe {
  void uploadUnconfirmedReadMarkers(session);
  const stopFunctions = [
    new Mirror(session, CONVERSATIONS).start(),
    new Mirror(session, READ_MARKERS).start(),
    syncBlocks(session),
    session.outbox.start(),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
