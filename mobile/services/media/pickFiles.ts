import { AppError } from "@hatchport/domain";

import type { FileSource, PickedFile } from "@/types/pickedFile";

import { pickAssets } from "./pickAssets";
import { prepareFile } from "./prepareFile";

interface PickResult {
  files: PickedFile[];
  /** Why some of the selection is missing from `files`. */
  error?: unknown;
}

/** Lets the user pick up to `maxCount` files. One refused file does not discard the others. */
export async function pickFiles(source: FileSource, maxCount: number): Promise<PickResult> {
  const assets = await pickAssets(source, maxCount);
  const result: PickResult = { files: [] };
  if (assets.length > maxCount) {
    result.error = new AppError("tooManyPicked", `${assets.length} files exceed maxCount=${maxCount}`);
  }
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const asset of assets.slice(0, maxCount)) {
    try {
      result.files.push(await prepareFile(asset, { allowsPdf: source === "documents" }));
    } catch (error) {
      result.error = error;
    }
  }
  return result;
}
