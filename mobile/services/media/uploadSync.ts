import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";

export function startUploadSync(_session: Session): Unsubscribe {
  return () => {};
}
