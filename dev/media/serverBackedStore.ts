import { AppError, parseMediaUrl, toMediaUrl, validateMediaFile, type MediaType } from "@hatchport/domain";

import type { DeviceFile, MediaStore } from "@/types/mediaStore";

import { requestDevServer, type DevServerConnection } from "../server/client";

/** The device's own copies of stored files, by path. */
export interface DeviceCopies {
  findCopy(path: string): Promise<DeviceFile | undefined>;
  saveCopy(path: string, bytes: Uint8Array<ArrayBuffer>, mime: MediaType): Promise<DeviceFile>;
  removeCopy(path: string): Promise<void>;
  removeAllCopies(): Promise<void>;
}

function getMediaPath(url: string): string {
  const location = parseMediaUrl(url);
  if (!location) throw new AppError("invalidInput", `url=${url} is not a media URL`);
  return location.path;
}

/** A `MediaStore` that keeps each file both on this device and on the dev server. */
export function createServerBackedStore(connection: DevServerConnection, copies: DeviceCopies): MediaStore {
  async function requestFile(
    method: string,
    path: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Response> {
    // Android refuses to send a body without a content type.
    const headers = body && { "content-type": "application/octet-stream" };
    try {
      return await requestDevServer(connection, `/media/${encodeURIComponent(path)}`, {
        method,
        headers,
        body,
      });
    } catch (error) {
      if (error instanceof AppError) throw error;
      throw new AppError("unreachable", `${method} path=${path} failed: ${String(error)}`);
    }
  }

  return {
    async put(path, file) {
      const mime = validateMediaFile(file);
      const bytes = new Uint8Array(file);
      await requestFile("PUT", path, bytes);
      await copies.saveCopy(path, bytes, mime);
      return toMediaUrl(path);
    },

    async get(url) {
      const path = getMediaPath(url);
      const copy = await copies.findCopy(path);
      if (copy) return copy;
      const response = await requestFile("GET", path);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return copies.saveCopy(path, bytes, validateMediaFile(bytes));
    },

    async remove(url) {
      const path = getMediaPath(url);
      await requestFile("DELETE", path);
      await copies.removeCopy(path);
    },
  };
}
