import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { CLIENT_NOTES } from "./clientNoteService";

export function startClientSync(session: Session): Unsubscribe {
  return new Mirror(session, CLIENT_NOTES).start();
}
