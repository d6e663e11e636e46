import { randomUUID } from "node:crypto";

import {
  getChatPhotoPath,
  getDealFilePath,
  getItemPhotoPath,
  MAX_FILE_BYTES,
  toListingRef,
  toMediaUrl,
} from "@hatchport/domain";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import type { ServerMediaStore } from "@hatchport/functions/media/serverMediaStore";
import { beforeAll, describe, expect, test } from "vitest";

import type { MediaStore } from "@/types/mediaStore";

import { createClient, type Client } from "../support/clients";
import { createDeal } from "../support/deals";
import { createItem } from "../support/items";
import { readDeviceFile } from "../support/mediaStore";
import { createPdf, HEIC_WITH_GPS, JPEG_HEADER, PNG_HEADER, PROGRAM } from "../support/sampleFiles";

export interface MediaStoreAdapter {
  /** Returns the store of a signed-in client. It must not answer `get` from a copy on the device. */
  createStore(client: Client): MediaStore;
  serverStore: ServerMediaStore;
}

const FORBIDDEN = { code: "forbidden" };

/** Defines the tests that every implementation of the file port must pass. */
export function defineMediaStoreContract({ createStore, serverStore }: MediaStoreAdapter): void {
  let owner: Client;
  let otherParty: Client;
  let outsider: Client;
  let conversationId: string;
  let dealId: string;

  const createItemPath = () => getItemPhotoPath(owner.userId, randomUUID());
  const createChatPath = () => getChatPhotoPath(conversationId, randomUUID());
  const createDealPath = () => getDealFilePath(dealId, randomUUID());
  const putJpeg = (client: Client, path: string) => createStore(client).put(path, JPEG_HEADER, "image/jpeg");
  const getBytes = async (client: Client, url: string) => readDeviceFile(await createStore(client).get(url));

  beforeAll(async () => {
    [owner, otherParty, outsider] = await Promise.all([createClient(), createClient(), createClient()]);
    conversationId = await openConversation(owner.userId, otherParty.userId);
    dealId = (await createDeal(owner.userId, otherParty.userId)).id;
  });

  describe("content", () => {
    test.each([
      ["image/jpeg", JPEG_HEADER],
      ["image/png", PNG_HEADER],
      ["image/heic", HEIC_WITH_GPS],
      ["application/pdf", createPdf()],
    ] as const)("returns the bytes of an %s file unchanged", async (mime, bytes) => {
      const url = await createStore(owner).put(createDealPath(), bytes, mime);

      expect(await getBytes(owner, url)).toEqual(bytes);
    });

    test("put returns the media URL of its path", async () => {
      const path = createDealPath();

      expect(await putJpeg(owner, path)).toBe(toMediaUrl(path));
    });

    test("HEIC bytes declared as JPEG are stored as HEIC", async () => {
      const url = await createStore(owner).put(createDealPath(), HEIC_WITH_GPS, "image/jpeg");

      expect(await createStore(otherParty).get(url)).toMatchObject({ mime: "image/heic" });
    });

    test("a program declared as PDF is refused", async () => {
      await expect(
        createStore(owner).put(createDealPath(), PROGRAM, "application/pdf"),
      ).rejects.toMatchObject({ code: "unsupportedFileType" });
    });

    test("a file of 10 MB is stored", async () => {
      const url = await createStore(owner).put(
        createDealPath(),
        createPdf(MAX_FILE_BYTES),
        "application/pdf",
      );

      expect((await getBytes(otherParty, url)).length).toBe(MAX_FILE_BYTES);
    });

    test("a file over 10 MB is refused", async () => {
      const upload = createStore(owner).put(
        createDealPath(),
        createPdf(MAX_FILE_BYTES + 1),
        "application/pdf",
      );

      await expect(upload).rejects.toMatchObject({ code: "fileTooLarge" });
    });

    test("a path outside the three scopes is refused", async () => {
      await expect(putJpeg(owner, `inventory/${owner.userId}/../photo`)).rejects.toMatchObject({
        code: "invalidInput",
      });
    });

    test("a file that was never stored is not found", async () => {
      await expect(getBytes(owner, toMediaUrl(createDealPath()))).rejects.toMatchObject({ code: "notFound" });
    });
  });

  describe.each([
    ["a chat photo", createChatPath],
    ["a deal file", createDealPath],
  ])("%s", (_description, createPath) => {
    test("opens for the other party", async () => {
      expect(await getBytes(otherParty, await putJpeg(owner, createPath()))).toEqual(JPEG_HEADER);
    });

    test("does not open for an outsider", async () => {
      await expect(getBytes(outsider, await putJpeg(owner, createPath()))).rejects.toMatchObject(FORBIDDEN);
    });

    test("cannot be added by an outsider", async () => {
      await expect(putJpeg(outsider, createPath())).rejects.toMatchObject(FORBIDDEN);
    });

    test("can be put twice with the same content, as in a retry", async () => {
      const path = createPath();

      const urls = await Promise.all([putJpeg(owner, path), putJpeg(owner, path)]);

      expect(urls).toEqual([toMediaUrl(path), toMediaUrl(path)]);
    });

    test("cannot be replaced by its uploader", async () => {
      const path = createPath();
      const url = await putJpeg(owner, path);

      await expect(createStore(owner).put(path, PNG_HEADER, "image/png")).rejects.toMatchObject(FORBIDDEN);
      expect(await getBytes(otherParty, url)).toEqual(JPEG_HEADER);
    });

    test("cannot be claimed by the other party", async () => {
      const path = createPath();
      await putJpeg(owner, path);

      await expect(putJpeg(otherParty, path)).rejects.toMatchObject(FORBIDDEN);
    });

    test("cannot be removed by its uploader", async () => {
      const url = await putJpeg(owner, createPath());

      await expect(createStore(owner).remove(url)).rejects.toMatchObject(FORBIDDEN);
      expect(await getBytes(otherParty, url)).toEqual(JPEG_HEADER);
    });
  });

  describe("an item photo", () => {
    test("opens for any trader while the item is listed", async () => {
      const url = await putJpeg(owner, createItemPath());
      await createItem(owner.userId, { photos: [url], listed: true });

      expect(await getBytes(outsider, url)).toEqual(JPEG_HEADER);
    });

    test("opens only for its owner while the item is unlisted", async () => {
      const url = await putJpeg(owner, createItemPath());
      await createItem(owner.userId, { photos: [url], listed: false });

      expect(await getBytes(owner, url)).toEqual(JPEG_HEADER);
      await expect(getBytes(otherParty, url)).rejects.toMatchObject(FORBIDDEN);
    });

    test("of an unlisted item opens only in the chat where it was shared", async () => {
      const url = await putJpeg(owner, createItemPath());
      const listingRef = toListingRef(await createItem(owner.userId, { photos: [url], listed: false }));

      await owner.outbox.enqueueMessage(conversationId, { kind: "listing", body: "", listingRef }, "en");

      await expect.poll(() => getBytes(otherParty, url)).toEqual(JPEG_HEADER);
      await expect(getBytes(outsider, url)).rejects.toMatchObject(FORBIDDEN);
    });

    test("does not open through another trader's item that names its URL", async () => {
      const url = await putJpeg(owner, createItemPath());
      await createItem(outsider.userId, { photos: [url], listed: true });

      await expect(getBytes(outsider, url)).rejects.toMatchObject(FORBIDDEN);
    });

    test("cannot be added by another trader", async () => {
      await expect(putJpeg(otherParty, createItemPath())).rejects.toMatchObject(FORBIDDEN);
    });

    test("can be removed by its owner", async () => {
      const url = await putJpeg(owner, createItemPath());

      await createStore(owner).remove(url);

      await expect(getBytes(owner, url)).rejects.toMatchObject({ code: "notFound" });
    });

    test("cannot be removed by another trader", async () => {
      const url = await putJpeg(owner, createItemPath());

      await expect(createStore(otherParty).remove(url)).rejects.toMatchObject(FORBIDDEN);
    });
  });

  describe("the server's side", () => {
    test("reads a file with its path and uploader", async () => {
      const path = createDealPath();

      const file = await serverStore.read(await putJpeg(otherParty, path));

      expect(file).toMatchObject({ path, uploaderId: otherParty.userId });
      expect(Buffer.from(file!.bytes)).toEqual(JPEG_HEADER);
    });

    test.each(["https://other.test/proof.pdf", "media://deals/missing/file"])(
      "reads nothing at %s",
      async (url) => {
        expect(await serverStore.read(url)).toBeUndefined();
      },
    );

    test("removes only the files under a prefix", async () => {
      const removedUrl = await putJpeg(outsider, getItemPhotoPath(outsider.userId, "photo"));
      const keptUrl = await putJpeg(owner, createItemPath());

      await serverStore.removeByPrefix(getItemPhotoPath(outsider.userId, ""));

      expect(await serverStore.read(removedUrl)).toBeUndefined();
      expect(await serverStore.read(keptUrl)).toBeDefined();
    });
  });
}
