import { AppError, toMediaUrl } from "@hatchport/domain";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { createConnectivity } from "@/services/connectivity/connectivityStore";
import { enqueueItemPhotos, getItemPhotoUrls, removeItemPhotos } from "@/services/media/itemPhotos";
import { loadMediaFile } from "@/services/media/loadMediaFile";
import { createChatPhotoUpload } from "@/services/media/photoMessage";
import { enqueueUpload, listUploadJobs, removeUpload, retryUpload } from "@/services/media/uploadJobs";
import { startUploadSync } from "@/services/media/uploadSync";
import type { Session } from "@/services/session";
import { LocalStore } from "@/services/storage/localStore";
import type { MediaStore } from "@/types/mediaStore";

import { createPickedPhoto } from "../../support/sampleFiles";
import { createMemoryDatabase } from "../../support/sqlite";

const MINUTE_MS = 60_000;

/** Runs the upload queue on real SQLite, with a mock store and a mock outbox. */
async function startDevice({ database = createMemoryDatabase(), isOnline = true } = {}) {
  const put = vi.fn<MediaStore["put"]>(async (path) => toMediaUrl(path));
  const enqueueMessage = vi.fn<Session["outbox"]["enqueueMessage"]>();
  const session = {
    userId: "maya",
    store: await LocalStore.open(database, "maya"),
    connectivity: createConnectivity(),
    mediaStore: { put, remove: vi.fn() },
    outbox: { enqueueMessage },
  } as unknown as Session;
  session.connectivity.setState({ isOnline });
  const stop = startUploadSync(session);
  onTestFinished(stop);

  async function sendPhoto(fileId: string, conversationId = "jonas_maya") {
    await enqueueUpload(session, createChatPhotoUpload(conversationId, createPickedPhoto(fileId), "en"));
    await vi.advanceTimersByTimeAsync(0);
  }

  const getSentIds = () => enqueueMessage.mock.calls.map(([, , , clientId]) => clientId);
  return { session, database, put, stop, sendPhoto, getSentIds };
}

function putSlowly(path: string): Promise<string> {
  return new Promise((resolve) => setTimeout(() => resolve(toMediaUrl(path)), 5000));
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a message is sent only after its photo is stored", async () => {
  const device = await startDevice();
  device.put.mockImplementation(putSlowly);

  await device.sendPhoto("photo");
  expect(device.getSentIds()).toEqual([]);

  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.getSentIds()).toEqual(["photo"]);
});

test("a finished job leaves nothing in SQLite", async () => {
  const { session, sendPhoto } = await startDevice();

  await sendPhoto("photo");

  expect(await listUploadJobs(session)).toEqual([]);
  expect(await session.store.executeSql("SELECT key FROM blobs")).toEqual([]);
});

test("a network failure is retried without the user", async () => {
  const device = await startDevice();
  device.put.mockRejectedValueOnce(new TypeError("Network request failed"));

  await device.sendPhoto("photo");
  expect(await listUploadJobs(device.session)).toMatchObject([{ status: "retrying" }]);

  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.getSentIds()).toEqual(["photo"]);
});

test("Retry skips the backoff delay", async () => {
  const device = await startDevice();
  device.put.mockRejectedValueOnce(new AppError("unreachable", "No response"));
  await device.sendPhoto("photo");

  await retryUpload(device.session, "photo");
  await vi.advanceTimersByTimeAsync(0);

  expect(device.getSentIds()).toEqual(["photo"]);
});

test("an upload that never answers times out and is retried", async () => {
  const device = await startDevice();
  device.put.mockReturnValueOnce(new Promise(() => {}));

  await device.sendPhoto("photo");
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.getSentIds()).toEqual(["photo"]);
});

test("nothing is uploaded until the device is online", async () => {
  const device = await startDevice({ isOnline: false });
  await device.sendPhoto("photo");
  expect(device.put).not.toHaveBeenCalled();

  device.session.connectivity.setState({ isOnline: true });
  await vi.advanceTimersByTimeAsync(0);

  expect(device.getSentIds()).toEqual(["photo"]);
});

test("jobs continue in order after a restart", async () => {
  const device = await startDevice({ isOnline: false });
  for (const fileId of ["c", "a", "b"]) await device.sendPhoto(fileId);
  device.stop();

  const restarted = await startDevice({ database: device.database });
  await vi.advanceTimersByTimeAsync(0);

  expect(restarted.getSentIds()).toEqual(["c", "a", "b"]);
});

test("a failing upload delays its own conversation only", async () => {
  const device = await startDevice();
  device.put.mockRejectedValueOnce(new TypeError("Network request failed"));

  await device.sendPhoto("first");
  await device.sendPhoto("second");
  await device.sendPhoto("other", "lucia_maya");
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.getSentIds()).toEqual(["other", "first", "second"]);
});

test("a refused job keeps its reason and is not retried", async () => {
  const device = await startDevice();
  device.put.mockRejectedValueOnce(new AppError("forbidden", "Not a member"));

  await device.sendPhoto("photo");
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await listUploadJobs(device.session)).toMatchObject([
    { status: "refused", refusal: { code: "forbidden" } },
  ]);
});

test("a refused job does not block the next one", async () => {
  const device = await startDevice();
  device.put.mockRejectedValueOnce(new AppError("forbidden", "Not a member"));

  await device.sendPhoto("refused");
  await device.sendPhoto("next");

  expect(device.getSentIds()).toEqual(["next"]);
});

test("a job that is deleted during its upload sends nothing", async () => {
  const device = await startDevice();
  device.put.mockImplementation(putSlowly);
  await device.sendPhoto("photo");

  await removeUpload(device.session, (await listUploadJobs(device.session))[0]);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.getSentIds()).toEqual([]);
});

test("a job that is interrupted by sign-out stays stored", async () => {
  const device = await startDevice();
  device.put.mockImplementation(putSlowly);
  await device.sendPhoto("photo");

  device.stop();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await listUploadJobs(device.session)).toMatchObject([{ id: "photo", status: "pending" }]);
});

test("an item photo can be displayed before it is uploaded", async () => {
  const { session } = await startDevice({ isOnline: false });
  const photo = createPickedPhoto("photo");
  await enqueueItemPhotos(session, "item", [photo]);

  const { uri } = await loadMediaFile(session, getItemPhotoUrls(session, [photo])[0]);

  expect(uri).toBe(`data:image/jpeg;base64,${Buffer.from(photo.content).toString("base64")}`);
});

test("removing an item photo cancels its upload", async () => {
  const { session } = await startDevice({ isOnline: false });
  const photos = [createPickedPhoto("removed"), createPickedPhoto("kept")];
  await enqueueItemPhotos(session, "item", photos);

  await removeItemPhotos(session, getItemPhotoUrls(session, [photos[0]]));

  expect(await listUploadJobs(session)).toMatchObject([{ id: "kept" }]);
});

test("without a MediaStore no job is accepted", async () => {
  const device = await startDevice();
  device.session.mediaStore = undefined;

  await expect(device.sendPhoto("photo")).rejects.toMatchObject({ code: "filesUnavailable" });
});
