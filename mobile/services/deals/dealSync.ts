import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { syncDealLogs } from "./dealLogSync";
import { DEALS } from "./dealService";

export function startDealSync(session: Session): Unsubscribe {
  const stopFunctions = [new Mirror(session, DEALS).start(), syncDealLogs(session)];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
