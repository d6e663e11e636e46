import { createServerBackedStore, type DeviceCopies } from "@hatchport/dev/media/serverBackedStore";
import type { DevServerConnection } from "@hatchport/dev/server/client";

import type { DeviceFile, MediaStore } from "@/types/mediaStore";

/** Keeps nothing, so that every `get` reaches the dev server and its access check. */
const NO_COPIES: DeviceCopies = {
  findCopy: async () => undefined,
  saveCopy: async (_path, bytes, mime) => ({ uri: URL.createObjectURL(new Blob([bytes])), mime }),
  removeCopy: async () => {},
  removeAllCopies: async () => {},
};

export function createTestMediaStore(connection: DevServerConnection): MediaStore {
  return createServerBackedStore(connection, NO_COPIES);
}

export async function readDeviceFile({ uri }: DeviceFile): Promise<Buffer> {
  return Buffer.from(await (await fetch(uri)).arrayBuffer());
}
