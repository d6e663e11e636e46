import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";

import { getPlaybackUrl } from "@hatchport/dev/recordings/playbackUrl";
import { getLocalPath, toRecordingUrl } from "@hatchport/dev/recordings/recordingFiles";
import { DEV_SERVER_URL } from "@hatchport/dev/stack/settings";
import { getStreamRef } from "@hatchport/functions/live/references";
import { beforeAll, expect, test } from "vitest";

import { createClient } from "../../support/clients";

const streamId = randomUUID();
const replayUrl = toRecordingUrl(`${streamId}/replay.mp4`);

beforeAll(async () => {
  await mkdir(getLocalPath(streamId), { recursive: true });
  for (const name of ["replay.mp4", "guest.webm"])
    await writeFile(getLocalPath(`${streamId}/${name}`), "0123456789");
  await getStreamRef(streamId).set({ replayUrl, replay: { state: "ready" } });
});

async function requestLink(storedUrl: string) {
  return getPlaybackUrl((await createClient()).connection, storedUrl);
}

test("a link serves byte ranges, which seeking needs", async () => {
  const response = await fetch(await requestLink(replayUrl), { headers: { range: "bytes=2-4" } });
  expect(await response.text()).toBe("234");
});

test("a signed-out caller gets no link", async () => {
  const connection = { baseUrl: DEV_SERVER_URL, getToken: async () => "" };
  await expect(getPlaybackUrl(connection, replayUrl)).rejects.toMatchObject({ code: "signedOut" });
});

test("a recording gets no link", async () => {
  await expect(requestLink(toRecordingUrl(`${streamId}/guest.webm`))).rejects.toMatchObject({
    code: "notFound",
  });
});

test("a link opens only the file that it was made for", async () => {
  const response = await fetch((await requestLink(replayUrl)).replace("replay.mp4", "guest.webm"));
  expect(response.status).toBe(403);
});
