import { randomUUID } from "node:crypto";

import { createDevRecordingStore } from "@hatchport/dev/recordings/recordingStore";
import { runInTemporaryDirectory } from "@hatchport/functions/replays/composition/ffmpeg";
import { downloadSources, type TrackKind } from "@hatchport/functions/replays/composition/sources";
import type { Page } from "@playwright/test";
import { expect, test } from "vitest";

import { setUpWebRtcStage } from "../../support/stage/webRtcStage";

const MAX_LOSS_MS = 1000;

const stage = setUpWebRtcStage();

async function startStream() {
  const streamId = randomUUID();
  const [host, viewer] = await Promise.all([stage.createDevice(), stage.createDevice()]);
  await stage.setStageUserIds(streamId, [host.userId]);
  await Promise.all([host.join(streamId), viewer.join(streamId)]);
  await host.startPublishing();
  await expect.poll(viewer.listUserIds).toEqual([host.userId]);
  return { streamId, host, viewer };
}

/** Returns how many frames the page's newest peer connection has decoded. */
function getFrameCount(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const reports = [...(await window.peerConnections.at(-1)!.getStats()).values()];
    return reports.find((report) => "framesDecoded" in report)?.framesDecoded ?? 0;
  });
}

async function expectMoreFrames(page: Page) {
  const frameCount = await getFrameCount(page);
  await expect.poll(() => getFrameCount(page)).toBeGreaterThan(frameCount + 10);
}

test("a viewer decodes the host's picture", async () => {
  const { viewer } = await startStream();
  await expectMoreFrames(viewer.page);
});

test("the picture continues after a camera flip", async () => {
  const { host, viewer } = await startStream();
  await expectMoreFrames(viewer.page);
  await host.flipCamera();
  await expectMoreFrames(viewer.page);
});

test("an invalid ID token is refused", async () => {
  const streamId = randomUUID();
  await stage.setStageUserIds(streamId, []);
  const device = await stage.openDevice("invalid");
  expect(await device.join(streamId)).toMatchObject({ code: "signedOut" });
});

test.each(["host", "viewer"] as const)("the picture resumes after the %s's socket closes", async (role) => {
  const devices = await startStream();
  const { viewer } = devices;
  await devices[role].page.evaluate(() => window.stageSockets[0].close());

  await expect.poll(() => viewer.page.evaluate(() => window.peerConnections.length)).toBeGreaterThan(1);
  await expectMoreFrames(viewer.page);
});

test("a user's second device replaces their first", async () => {
  const { streamId, host, viewer } = await startStream();
  const [{ mediaId }] = (await viewer.listParticipants())!;
  const secondDevice = await stage.openDevice(host.idToken);
  await secondDevice.join(streamId);
  await secondDevice.startPublishing();

  await expect
    .poll(viewer.listParticipants)
    .toMatchObject([{ userId: host.userId, mediaId: expect.not.stringContaining(mediaId) }]);
});

/** Returns the time of the last recorded packet of `kind`, in epoch milliseconds. */
function getRecordedUntil(streamId: string, kind: TrackKind) {
  return runInTemporaryDirectory(async (directory) => {
    const allTime = { startMs: 0, endMs: Infinity };
    const sources = await downloadSources(
      createDevRecordingStore(),
      { streamId, startedAt: 0 },
      allTime,
      directory,
    );
    return Math.max(...sources.flatMap(({ coverage }) => coverage[kind].map(({ endMs }) => endMs)));
  });
}

test("a publisher whose browser dies keeps the picture and sound that it had sent", async () => {
  const { streamId, host, viewer } = await startStream();
  await expectMoreFrames(viewer.page);
  const aliveAt = Date.now();
  await expectMoreFrames(viewer.page);

  await host.page.context().close();
  await expect.poll(viewer.listUserIds).toEqual([]);

  expect(await getRecordedUntil(streamId, "video")).toBeGreaterThan(aliveAt - MAX_LOSS_MS);
  expect(await getRecordedUntil(streamId, "audio")).toBeGreaterThan(aliveAt - MAX_LOSS_MS);
});
