import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";

export function startDealSync(_session: Session): Unsubscribe {
  return () => {};
}
