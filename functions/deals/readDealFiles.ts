import { createHash } from "node:crypto";

import { AppError, getDealFilePath, validateMediaFile, type DealFile } from "@hatchport/domain";

import type { ServerMediaStore } from "../media/serverMediaStore";

/** Checks that `uploaderId` stored each file for this deal, and takes its type and hash from its content. */
export async function readDealFiles(
  mediaStore: ServerMediaStore | undefined,
  dealId: string,
  uploaderId: string,
  urls: string[],
): Promise<DealFile[]> {
  const files: DealFile[] = [];
  for (const url of urls) {
    const stored = await mediaStore?.read(url);
    if (stored?.uploaderId !== uploaderId || !stored.path.startsWith(getDealFilePath(dealId, ""))) {
      throw new AppError(
        "dealFileMissing",
        `url=${url} is not a file of userId=${uploaderId} in dealId=${dealId}`,
      );
    }
    const sha256 = createHash("sha256").update(stored.bytes).digest("hex");
    files.push({ url, mime: validateMediaFile(stored.bytes), sha256 });
  }
  return files;
}
