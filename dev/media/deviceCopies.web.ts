import type { MediaType } from "@hatchport/domain";

import type { DeviceFile } from "@/types/mediaStore";

import type { DeviceCopies } from "./serverBackedStore";

const CACHE_NAME = "hatchport-media";

/** One object URL per path, because each holds its blob until it is revoked. */
const objectUrls = new Map<string, string>();

function toDeviceFile(path: string, blob: Blob): DeviceFile {
  const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, uri);
  return { uri, mime: blob.type as MediaType };
}

function revokeObjectUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? "");
  objectUrls.delete(path);
}

/** Copies in the browser's Cache Storage, addressed by object URLs. */
export const deviceCopies: DeviceCopies = {
  async findCopy(path) {
    const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
    return response && toDeviceFile(path, await response.blob());
  },

  async saveCopy(path, bytes, mime) {
    const blob = new Blob([bytes], { type: mime });
    await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
    return toDeviceFile(path, blob);
  },

  async removeCopy(path) {
    revokeObjectUrl(path);
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  },

  async removeAllCopies() {
    [...objectUrls.keys()].forEach(revokeObjectUrl);
    await caches.delete(CACHE_NAME);
  },
};
