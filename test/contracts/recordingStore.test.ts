import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { getRecordingPath } from "@hatchport/dev/recordings/recordingFiles";
import { createDevRecordingStore } from "@hatchport/dev/recordings/recordingStore";
import { beforeEach, describe, expect, test } from "vitest";

/** Each store, with the path at which its transport records. */
const STORES = [{ name: "dev", store: createDevRecordingStore(), getRecordingPath }];

describe.each(STORES)("$name recording store", ({ store, getRecordingPath }) => {
  let streamId: string;
  let directory: string;

  beforeEach(async () => {
    streamId = randomUUID();
    directory = await mkdtemp(path.join(tmpdir(), "recording-store-"));
    return () => rm(directory, { recursive: true });
  });

  async function uploadText(storePath: string, text: string) {
    await writeFile(path.join(directory, "upload"), text);
    await store.uploadFile(path.join(directory, "upload"), storePath);
  }

  async function downloadText(storePath: string) {
    await store.downloadFile(storePath, path.join(directory, "download"));
    return readFile(path.join(directory, "download"), "utf8");
  }

  test("a second upload replaces the first", async () => {
    await uploadText(`${streamId}/replay.mp4`, "first");
    await uploadText(`${streamId}/replay.mp4`, "second");
    expect(await downloadText(`${streamId}/replay.mp4`)).toBe("second");
  });

  test("lists a stream's recordings and no other file", async () => {
    const recordingPath = getRecordingPath(streamId, "host", 1000);
    await uploadText(recordingPath, "recording");
    await uploadText(`${streamId}/segments/0.mp4`, "segment");
    expect(await store.listRecordings(streamId)).toMatchObject([
      { path: recordingPath, userId: "host", startedAt: 1000 },
    ]);
  });

  test("lists nothing for a stream that was never recorded", async () => {
    expect(await store.listRecordings(streamId)).toEqual([]);
  });

  test("removes only the files under a path", async () => {
    await uploadText(`${streamId}/segments/0.mp4`, "removed");
    await uploadText(`${streamId}2/replay.mp4`, "kept");
    await store.removePath(streamId);
    await expect(downloadText(`${streamId}/segments/0.mp4`)).rejects.toThrow();
    expect(await downloadText(`${streamId}2/replay.mp4`)).toBe("kept");
  });

  test("removing a missing path succeeds", async () => {
    await expect(store.removePath(streamId)).resolves.toBeUndefined();
  });
});
