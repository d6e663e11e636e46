import { deviceCopies } from "@hatchport/dev/media/deviceCopies";
import { createServerBackedStore } from "@hatchport/dev/media/serverBackedStore";
import { requestDevServer } from "@hatchport/dev/server/client";
import { beforeEach, expect, test, vi } from "vitest";

import { createPdf } from "../../support/sampleFiles";

const filesByUri = vi.hoisted(() => new Map<string, Uint8Array>());

vi.mock("@hatchport/dev/server/client", () => ({ requestDevServer: vi.fn() }));
vi.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents" },
  File: class {
    uri: string;
    exists: boolean;
    create = () => filesByUri.set(this.uri, new Uint8Array());
    write = (bytes: Uint8Array) => filesByUri.set(this.uri, bytes);
    delete = () => filesByUri.delete(this.uri);

    constructor(...segments: string[]) {
      this.uri = segments.join("/");
      this.exists = filesByUri.has(this.uri);
    }
  },
}));

const PDF = new Uint8Array(createPdf());
const PATH = "inventory/maya/file";
const FILE_URL = `file:///documents/media/${PATH}.pdf`;
const store = createServerBackedStore({ baseUrl: "", getToken: async () => "" }, deviceCopies);

beforeEach(() => {
  filesByUri.clear();
  vi.mocked(requestDevServer).mockImplementation(async () => new Response(PDF));
});

test("a phone downloads a file into its document directory", async () => {
  expect(await store.get(`media://${PATH}`)).toEqual({ uri: FILE_URL, mime: "application/pdf" });
  expect(filesByUri.get(FILE_URL)).toEqual(PDF);
});

test("a file that the phone has put opens without the server", async () => {
  const url = await store.put(PATH, PDF, "application/pdf");
  vi.mocked(requestDevServer).mockRejectedValue(new TypeError("Network request failed"));

  expect(await store.get(url)).toMatchObject({ uri: FILE_URL });
});

test("remove deletes the phone's copy", async () => {
  await store.remove(await store.put(PATH, PDF, "application/pdf"));

  expect(filesByUri.size).toBe(0);
});
