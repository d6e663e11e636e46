import { parseMediaUrl, validateMediaFile } from "@hatchport/domain";
import { fromByteArray } from "base64-js";

import type { DeviceFile } from "@/types/mediaStore";

import type { Session } from "../session";
import { requireMediaStore } from "./requireMediaStore";

/** Returns the file at a store URL, which must have been uploaded. */
export function loadStoredFile(session: Session, url: string): Promise<DeviceFile> {
  return requireMediaStore(session).get(url);
}

/** Returns the file at a store URL for display. While its upload is pending, `uri` is a data URI. */
export async function loadMediaFile(session: Session, url: string): Promise<DeviceFile> {
  const location = parseMediaUrl(url);
  const pendingBytes = location && (await session.store.getBlob(location.path));
  if (!pendingBytes) return loadStoredFile(session, url);
  const mime = validateMediaFile(pendingBytes);
  return { uri: `data:${mime};base64,${fromByteArray(pendingBytes)}`, mime };
}
