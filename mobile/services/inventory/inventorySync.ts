import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";

export function startInventorySync(_session: Session): Unsubscribe {
  return () => {};
}
