import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import { expect, test } from "vitest";

import { setUpWebRtcStage } from "../../support/stage/webRtcStage";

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

  await expect.poll(() => viewer.page.evaluate(() => window.peerConnections.length)).toBe(2);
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
