import { BYTES_PER_MEGABYTE } from "@hatchport/domain";
import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { beforeEach, expect, test, vi } from "vitest";

import { pickFiles } from "@/services/media/pickFiles";
import { reencodePhoto } from "@/services/media/reencodePhoto";

import {
  addGpsExif,
  createPdf,
  GPS_LATITUDE,
  HEIC_WITH_GPS,
  JPEG_HEADER,
  PROGRAM,
} from "../../support/sampleFiles";

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: vi.fn(),
  requestCameraPermissionsAsync: vi.fn(),
  requestMediaLibraryPermissionsAsync: vi.fn(),
}));
vi.mock("@/services/files/deviceFiles", () => import("@/services/files/deviceFiles.web"));
vi.mock("@/services/media/reencodePhoto", () => ({ reencodePhoto: vi.fn() }));

function createUri(bytes: Buffer): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
}

/** Makes both pickers return these files, by name. */
function setSelection(files: Record<string, Buffer>): void {
  const assets = Object.entries(files).map(([name, bytes]) => ({
    uri: createUri(bytes),
    name,
    fileName: name,
    width: 0,
    height: 0,
    lastModified: 0,
  }));
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  vi.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

function setPermissions(granted: boolean): void {
  vi.mocked(requestMediaLibraryPermissionsAsync, { partial: true }).mockResolvedValue({ granted });
  vi.mocked(requestCameraPermissionsAsync, { partial: true }).mockResolvedValue({ granted });
}

beforeEach(() => {
  vi.resetAllMocks();
  setPermissions(true);
  vi.mocked(reencodePhoto).mockResolvedValue(createUri(JPEG_HEADER));
});

test.each(["library", "documents"] as const)(
  "a photo from the %s picker is replaced by its re-encoded copy",
  async (source) => {
    setSelection({ "gecko.jpg": addGpsExif(JPEG_HEADER) });

    const { files } = await pickFiles(source, 1);

    expect(files).toMatchObject([{ mime: "image/jpeg" }]);
    expect(Buffer.from(files[0].content)).toEqual(JPEG_HEADER);
  },
);

test("denied photo access opens the document picker instead", async () => {
  setPermissions(false);
  setSelection({ "gecko.jpg": JPEG_HEADER });

  const { files } = await pickFiles("library", 1);

  expect(files).toMatchObject([{ name: "gecko.jpg" }]);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("denied camera access is reported", async () => {
  setPermissions(false);

  await expect(pickFiles("camera", 1)).rejects.toMatchObject({ code: "photoCameraDenied" });
});

test("cancelling the picker is not an error", async () => {
  vi.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles("library", 8)).toEqual({ files: [] });
});

test("without a decoder, HEIC bytes named proof.jpg stay HEIC and lose their location", async () => {
  vi.mocked(reencodePhoto).mockRejectedValue(new Error("No decoder"));
  setSelection({ "proof.jpg": HEIC_WITH_GPS });

  const { files } = await pickFiles("documents", 1);

  expect(files[0].mime).toBe("image/heic");
  expect(Buffer.from(files[0].content).includes(GPS_LATITUDE)).toBe(false);
});

test("a JPEG that cannot be decoded is refused, because it would keep its location", async () => {
  vi.mocked(reencodePhoto).mockRejectedValue(new Error("Corrupt data"));
  setSelection({ "gecko.jpg": addGpsExif(JPEG_HEADER) });

  expect(await pickFiles("library", 1)).toMatchObject({ files: [], error: { code: "unreadablePhoto" } });
});

test("a program named proof.pdf is refused", async () => {
  setSelection({ "proof.pdf": PROGRAM });

  expect(await pickFiles("documents", 1)).toMatchObject({
    files: [],
    error: { code: "unsupportedFileType" },
  });
});

test("a 12 MB PDF is refused", async () => {
  setSelection({ "proof.pdf": createPdf(12 * BYTES_PER_MEGABYTE) });

  expect(await pickFiles("documents", 1)).toMatchObject({ files: [], error: { code: "fileTooLarge" } });
});

test("a 12 MB photo is accepted once it is downsized", async () => {
  setSelection({ "gecko.jpg": Buffer.concat([JPEG_HEADER], 12 * BYTES_PER_MEGABYTE) });

  expect((await pickFiles("library", 1)).files).toMatchObject([{ byteCount: JPEG_HEADER.length }]);
});

test("a PDF among photos is refused and the photos are kept", async () => {
  setSelection({ "first.jpg": JPEG_HEADER, "invoice.jpg": createPdf(), "last.jpg": JPEG_HEADER });

  expect(await pickFiles("library", 8)).toMatchObject({
    files: [{ name: "first.jpg" }, { name: "last.jpg" }],
    error: { code: "unsupportedPhotoType" },
  });
});

test("a selection over the limit keeps the first photos and reports the rest", async () => {
  setSelection({ "first.jpg": JPEG_HEADER, "second.jpg": JPEG_HEADER });

  expect(await pickFiles("library", 1)).toMatchObject({
    files: [{ name: "first.jpg" }],
    error: { code: "tooManyPicked" },
  });
});
