import { parseMediaUrl } from "@hatchport/domain";
import type { ServerMediaStore } from "@hatchport/functions/media/serverMediaStore";

import { readStoredFile, removeStoredFilesByPrefix } from "./fileStorage";

/** The emulated functions run on the dev server's machine, so they use its files directly. */
export function createDevServerMediaStore(): ServerMediaStore {
  return {
    async read(url) {
      const location = parseMediaUrl(url);
      return location && readStoredFile(location.path);
    },
    removeByPrefix: removeStoredFilesByPrefix,
  };
}
