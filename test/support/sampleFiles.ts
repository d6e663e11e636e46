import { readFileSync } from "node:fs";
import path from "node:path";

import type { PickedFile } from "@/types/pickedFile";

function fromHex(...parts: string[]): Buffer {
  return Buffer.from(parts.join("").replaceAll(" ", ""), "hex");
}

/** 52° 31′ 12″ as three Exif rationals. */
export const GPS_LATITUDE = fromHex("00000034 00000001 0000001f 00000001 0000000c 00000001");

/** The same latitude in the XMP packet of `HEIC_WITH_GPS`. */
export const XMP_LATITUDE = "52,31.2N";

const EXIF_WITH_GPS = Buffer.concat([
  Buffer.from("Exif\0\0"),
  fromHex(
    "4d4d 002a 00000008", // Big-endian TIFF header
    "0002", // Two entries
    "0112 0003 00000001 00060000", // Orientation: rotate 90° clockwise
    "8825 0004 00000001 00000026", // Offset of the GPS directory
    "00000000",
    "0002", // Two GPS entries
    "0001 0002 00000002 4e000000", // GPSLatitudeRef: N
    "0002 0005 00000003 00000044", // Offset of GPSLatitude
    "00000000",
  ),
  GPS_LATITUDE,
]);

/** Returns `jpeg` as a phone held upright would save it: with a location and an orientation tag. */
export function addGpsExif(jpeg: Buffer): Buffer {
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, EXIF_WITH_GPS.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, EXIF_WITH_GPS, jpeg.subarray(2)]);
}

/** A 64 × 64 gradient encoded by libheif, with a location in both Exif and XMP. */
export const HEIC_WITH_GPS = readFileSync(path.join(__dirname, "gradientWithGps.heic"));

export const JPEG_HEADER = fromHex("ffd8ffe0 0010 4a46494600");
export const PNG_HEADER = fromHex("89504e470d0a1a0a 0000000d 49484452");
export const PROGRAM = Buffer.from("\x7fELF\x02\x01\x01\0 this program mentions %PDF-1.7", "latin1");

export function createPdf(byteCount = 100): Buffer {
  const bytes = Buffer.alloc(byteCount, " ");
  bytes.write("%PDF-1.7\n");
  return bytes;
}

export function createPickedPhoto(id: string): PickedFile {
  const content = new Uint8Array(JPEG_HEADER).buffer;
  return { id, uri: `file:///${id}.jpg`, mime: "image/jpeg", byteCount: JPEG_HEADER.length, content };
}
