import { parseMediaUrl } from "@hatchport/domain";

import type { DeviceFile } from "@/types/mediaStore";

import type { Session } from "../session";
import { requireMediaStore } from "./requireMediaStore";
import { UPLOAD_CONTENTS } from "./uploadJobs";

/** Returns the file at a store URL, which must have been uploaded. */
export function loadStoredFile(session: Session, url: string): Promise<DeviceFile> {
  return requireMediaStore(session).get(url);
}

/** Returns the file at a store URL for display. While its upload is pending, `uri` is a data URI. */
export async function loadMediaFile(session: Session, url: string): Promise<DeviceFile> {
  const location = parseMediaUrl(url);
  const pending = location && (await session.store.getDocument(UPLOAD_CONTENTS, location.path));
  if (!pending) return loadStoredFile(session, url);
  return { uri: `data:${pending.mime};base64,${pending.base64}`, mime: pending.mime };
}
