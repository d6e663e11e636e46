import { detectMediaType, MAX_FILE_BYTES, validateMediaFile } from "@hatchport/domain";
import { expect, test } from "vitest";

import { createPdf, HEIC_WITH_GPS, JPEG_HEADER, PNG_HEADER, PROGRAM } from "../../support/sampleFiles";

test.each([
  ["a JPEG", JPEG_HEADER, "image/jpeg"],
  ["a PNG", PNG_HEADER, "image/png"],
  ["a HEIC", HEIC_WITH_GPS, "image/heic"],
  ["a 10-bit HEIC", Buffer.from("\0\0\0\x18ftypheix\0\0\0\0mif1heix"), "image/heic"],
  ["a HEIC with the generic major brand", Buffer.from("\0\0\0\x18ftypmif1\0\0\0\0mif1heic"), "image/heic"],
  ["a PDF", createPdf(), "application/pdf"],
  ["a PDF after a byte order mark", Buffer.from("\ufeff%PDF-1.4"), "application/pdf"],
])("detects %s", (_description, bytes, expected) => {
  expect(detectMediaType(bytes)).toBe(expected);
});

test.each([
  ["a program", PROGRAM],
  ["an empty file", Buffer.alloc(0)],
  ["an SVG", Buffer.from("<svg><script>alert(1)</script></svg>")],
  ["a GIF", Buffer.from("GIF89a")],
  ["an AVIF", Buffer.from("\0\0\0\x18ftypmif1\0\0\0\0mif1avif")],
  ["an MP4", Buffer.from("\0\0\0\x18ftypisom\0\0\0\0isommp42")],
])("refuses %s", (_description, bytes) => {
  expect(() => validateMediaFile(bytes)).toThrow(expect.objectContaining({ code: "unsupportedFileType" }));
});

test("accepts a file of exactly 10 MB", () => {
  expect(validateMediaFile(createPdf(MAX_FILE_BYTES))).toBe("application/pdf");
});

test("refuses a file that is one byte over 10 MB", () => {
  expect(() => validateMediaFile(createPdf(MAX_FILE_BYTES + 1))).toThrow(
    expect.objectContaining({ code: "fileTooLarge" }),
  );
});
