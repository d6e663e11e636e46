import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { DEALS } from "./dealService";

export function startDealSync(session: Session): Unsubscribe {
  return new Mirror(session, DEALS).start();
}
