import {
  AppError,
  assertFileSize,
  BYTES_PER_MEGABYTE,
  detectMediaType,
  isPhotoType,
  removeHeicMetadata,
  validateMediaFile,
  type MediaType,
} from "@hatchport/domain";
import { randomUUID } from "expo-crypto";

import type { PickedFile, PickerAsset } from "@/types/pickedFile";

import { openBlob } from "../files/deviceFiles";
import { reencodePhoto } from "./reencodePhoto";

/** The largest file that is read into memory. A photo only has to fit the store's limit once downsized. */
const MAX_SOURCE_BYTES = 50 * BYTES_PER_MEGABYTE;

interface FileContent {
  uri: string;
  bytes: Uint8Array;
}

async function readContent(uri: string): Promise<FileContent> {
  const blob = await openBlob(uri);
  assertFileSize(blob.size, MAX_SOURCE_BYTES);
  return { uri, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

async function sanitizePhoto({ uri, bytes }: FileContent, mime: MediaType): Promise<FileContent> {
  try {
    return await readContent(await reencodePhoto(uri, mime));
  } catch (error) {
    // Chromium and older Android versions have no HEIC decoder.
    if (mime === "image/heic") return { uri, bytes: removeHeicMetadata(bytes) };
    throw new AppError("unreadablePhoto", `Decoding ${mime} failed: ${String(error)}`);
  }
}

/** Checks a picked file by its content. A photo is downsized and loses its metadata. */
export async function prepareFile(
  asset: PickerAsset,
  { allowsPdf }: { allowsPdf: boolean },
): Promise<PickedFile> {
  const source = await readContent(asset.uri);
  const sourceMime = detectMediaType(source.bytes);
  const isPhoto = sourceMime !== undefined && isPhotoType(sourceMime);
  if (!isPhoto && !allowsPdf)
    throw new AppError("unsupportedPhotoType", "The content is not JPEG, PNG or HEIC");
  const { uri, bytes } = isPhoto ? await sanitizePhoto(source, sourceMime) : source;
  const mime = validateMediaFile(bytes);
  return {
    id: randomUUID(),
    name: asset.name,
    uri,
    mime,
    byteCount: bytes.length,
    content: new Uint8Array(bytes).buffer,
  };
}
