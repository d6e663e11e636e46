import { toMediaUrl, validateMediaFile } from "@hatchport/domain";

import { writeStoredFile } from "./fileStorage";

/** Stores a sample file without the access check, and returns its URL. */
export async function storeSeedFile(path: string, uploaderId: string, bytes: Uint8Array): Promise<string> {
  validateMediaFile(bytes);
  await writeStoredFile({ path, uploaderId, bytes });
  return toMediaUrl(path);
}
