import * as z from "zod";

import { AppError } from "../common";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

export const mediaTypeSchema = z.enum(["image/jpeg", "image/png", "image/heic", "application/pdf"]);

export type MediaType = z.infer<typeof mediaTypeSchema>;

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/heic": "heic",
  "application/pdf": "pdf",
};

const HEADER_BYTE_COUNT = 64;

/** Patterns for the first bytes of a file, decoded as Latin-1. */
const SIGNATURES: Record<MediaType, RegExp> = {
  "image/jpeg": /^\xff\xd8\xff/,
  "image/png": /^\x89PNG\r\n\x1a\n/,
  // An `ftyp` box with a HEIC brand, either as the major brand or among the compatible brands.
  "image/heic": /^\0\0\0[^]ftyp([^]{4})*?hei[cxms]/,
  "application/pdf": /^(\xef\xbb\xbf)?\s*%PDF-/,
};

/** Returns the type that the content of a file shows, or undefined if the store does not accept it. */
export function detectMediaType(bytes: Uint8Array): MediaType | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  return mediaTypeSchema.options.find((mime) => SIGNATURES[mime].test(header));
}

export function assertFileSize(byteCount: number, maxByteCount = MAX_FILE_BYTES): void {
  if (byteCount > maxByteCount) {
    throw new AppError("fileTooLarge", `byteCount=${byteCount} exceeds maxByteCount=${maxByteCount}`);
  }
}

/** Returns the type of a file, or throws `fileTooLarge` or `unsupportedFileType`. */
export function validateMediaFile(bytes: Uint8Array): MediaType {
  assertFileSize(bytes.length);
  const mime = detectMediaType(bytes);
  if (!mime) throw new AppError("unsupportedFileType", "The content is not JPEG, PNG, HEIC or PDF");
  return mime;
}

export function isPhotoType(mime: string | undefined): boolean {
  return mime?.startsWith("image/") ?? false;
}
