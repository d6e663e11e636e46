import { getItemPhotoPath, parseMediaUrl, toMediaUrl } from "@hatchport/domain";

import type { PhotoValue } from "@/types/pickedFile";

import type { Session } from "../session";
import { enqueueUpload, listUploadJobs, removeUpload } from "./uploadJobs";

/** Returns the URLs that an item stores for `photos`, whether or not they are uploaded yet. */
export function getItemPhotoUrls({ userId }: Session, photos: PhotoValue[]): string[] {
  return photos.map((photo) =>
    typeof photo === "string" ? photo : toMediaUrl(getItemPhotoPath(userId, photo.id)),
  );
}

/** Enqueues one upload job for each newly picked photo. */
export async function enqueueItemPhotos(
  session: Session,
  itemId: string,
  photos: PhotoValue[],
): Promise<void> {
  for (const file of photos.filter((photo) => typeof photo !== "string")) {
    const files = [{ path: getItemPhotoPath(session.userId, file.id), file }];
    await enqueueUpload(session, { id: file.id, kind: "itemPhoto", subjectId: itemId, files });
  }
}

async function removeItemPhoto(session: Session, url: string): Promise<void> {
  const location = parseMediaUrl(url);
  if (!location) return;
  const job = (await listUploadJobs(session)).find(({ paths }) => paths.includes(location.path));
  if (job) await removeUpload(session, job);
  await session.mediaStore?.remove(url);
}

/** Removes photos that no item uses. It never rejects: a file that remains is removed with the account. */
export async function removeItemPhotos(session: Session, urls: string[]): Promise<void> {
  await Promise.allSettled(urls.map((url) => removeItemPhoto(session, url)));
}
