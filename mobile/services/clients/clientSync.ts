import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";

export function startClientSync(_session: Session): Unsubscribe {
  return () => {};
}
