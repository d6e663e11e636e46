import { FILE_EXTENSIONS, mediaTypeSchema, type MediaType } from "@hatchport/domain";
import { Directory, File, Paths } from "expo-file-system";

import type { DeviceFile } from "@/types/mediaStore";

import type { DeviceCopies } from "./serverBackedStore";

const DIRECTORY_NAME = "media";

function getCopyFile(path: string, mime: MediaType): File {
  return new File(Paths.document, DIRECTORY_NAME, `${path}.${FILE_EXTENSIONS[mime]}`);
}

async function findCopy(path: string): Promise<DeviceFile | undefined> {
  const mime = mediaTypeSchema.options.find((candidate) => getCopyFile(path, candidate).exists);
  return mime && { uri: getCopyFile(path, mime).uri, mime };
}

/** Copies in the app's document directory, addressed by file URLs. */
export const deviceCopies: DeviceCopies = {
  findCopy,

  async saveCopy(path, bytes, mime) {
    const file = getCopyFile(path, mime);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return { uri: file.uri, mime };
  },

  async removeCopy(path) {
    const copy = await findCopy(path);
    if (copy) new File(copy.uri).delete();
  },

  async removeAllCopies() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
