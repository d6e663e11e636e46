import { AppError, removeHeicMetadata } from "@hatchport/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

import { GPS_LATITUDE, HEIC_WITH_GPS, XMP_LATITUDE } from "../../support/sampleFiles";

function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodeBox(type: string, ...fields: (Buffer | string | number[])[]): Buffer {
  const content = Buffer.concat([type, ...fields].map((field) => Buffer.from(field)));
  return Buffer.concat([encodeInteger(content.length + 4, 4), content]);
}

/** A container with 32-bit item ids, whose image is in `mdat` and whose Exif item is in `idat`. */
function encodeHeicWithInlineExif(pixels: string, exif: string): Buffer {
  const fileType = encodeBox("ftyp", "heic\0\0\0\0mif1");
  const encodeEntry = (itemId: number, type: string) =>
    encodeBox("infe", [3, 0, 0, 0], encodeInteger(itemId, 4), [0, 0], type, [0]);
  const encodeLocation = (itemId: number, constructionMethod: number, offset: number, byteCount: number) =>
    Buffer.concat([
      encodeInteger(itemId, 4),
      Buffer.from([0, constructionMethod, 0, 0, 0, 1]),
      encodeInteger(offset, 4),
      encodeInteger(byteCount, 4),
    ]);
  const itemInfo = encodeBox(
    "iinf",
    [1, 0, 0, 0],
    encodeInteger(2, 4),
    encodeEntry(1, "hvc1"),
    encodeEntry(2, "Exif"),
  );
  const itemLocations = encodeBox(
    "iloc",
    [2, 0, 0, 0, 0x44, 0],
    encodeInteger(2, 4),
    encodeLocation(1, 0, fileType.length + 8, pixels.length),
    encodeLocation(2, 1, 0, exif.length),
  );
  const meta = encodeBox("meta", [0, 0, 0, 0], itemInfo, itemLocations, encodeBox("idat", exif));
  return Buffer.concat([fileType, encodeBox("mdat", pixels), meta]);
}

test.each([
  ["Exif", GPS_LATITUDE],
  ["XMP", XMP_LATITUDE],
])("removes the location in %s", (_format, latitude) => {
  expect(HEIC_WITH_GPS.includes(latitude)).toBe(true);

  expect(Buffer.from(removeHeicMetadata(HEIC_WITH_GPS)).includes(latitude)).toBe(false);
});

test("overwrites an inline metadata item and no other byte", () => {
  const result = removeHeicMetadata(encodeHeicWithInlineExif("pixels", "52N"));

  expect(Buffer.from(result)).toEqual(encodeHeicWithInlineExif("pixels", "\0\0\0"));
});

test("cuts off the video and vendor trailer of a motion photo", () => {
  const motionPhoto = Buffer.concat([
    HEIC_WITH_GPS,
    encodeBox("mpvd", "+52.52+013.40/"),
    Buffer.from("trailer"),
  ]);

  expect(removeHeicMetadata(motionPhoto)).toEqual(removeHeicMetadata(HEIC_WITH_GPS));
});

test("refuses a truncated file", () => {
  expect(() => removeHeicMetadata(HEIC_WITH_GPS.subarray(0, -1))).toThrow(
    expect.objectContaining({ code: "unreadablePhoto" }),
  );
});

test("a corrupt byte causes no failure other than an AppError", () => {
  const property = fc.property(fc.nat(HEIC_WITH_GPS.length - 1), fc.nat(255), (offset, value) => {
    const corrupt = Buffer.from(HEIC_WITH_GPS).fill(value, offset, offset + 1);
    try {
      return removeHeicMetadata(corrupt).length <= corrupt.length;
    } catch (error) {
      return error instanceof AppError;
    }
  });

  fc.assert(property, { seed: 3539, numRuns: 2000 });
});
