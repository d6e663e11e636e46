import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { INVENTORY, ITEM_NOTES } from "./inventoryQueries";

export function startInventorySync(session: Session): Unsubscribe {
  const stopFunctions = [new Mirror(session, INVENTORY).start(), new Mirror(session, ITEM_NOTES).start()];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
