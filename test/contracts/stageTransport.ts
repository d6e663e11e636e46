import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import type { StageDevice } from "../support/stage/stageDevice";

export interface StageHarness {
  /** Creates a new user, signed in on a transport of their own. */
  createDevice(): Promise<StageDevice & { userId: string }>;
  /** Makes `streamId` a live stream with these users on stage. */
  setStageUserIds(streamId: string, userIds: string[]): Promise<void>;
  viewerLimit: number;
}

/** Defines the tests that every `StageTransport` must pass. */
export function defineStageTransportContract({ createDevice, setStageUserIds, viewerLimit }: StageHarness) {
  async function startStream() {
    const streamId = randomUUID();
    const [host, viewer] = await Promise.all([createDevice(), createDevice()]);
    await setStageUserIds(streamId, [host.userId]);
    await Promise.all([host.join(streamId), viewer.join(streamId)]);
    await host.startPublishing();
    await expect.poll(viewer.listUserIds).toEqual([host.userId]);
    return { streamId, host, viewer };
  }

  async function startStreamWithGuest() {
    const { streamId, host, viewer: guest } = await startStream();
    await guest.startPublishing();
    await setStageUserIds(streamId, [host.userId, guest.userId]);
    await expect.poll(host.listUserIds).toEqual([guest.userId]);
    return { streamId, host, guest };
  }

  test("reports the current participants to a new listener at once", async () => {
    const { host, viewer } = await startStream();
    await viewer.restartListener();
    expect(await viewer.listUserIds()).toEqual([host.userId]);
  });

  test("does not report publishers to themselves", async () => {
    const { host, guest } = await startStreamWithGuest();
    expect(await guest.listUserIds()).toEqual([host.userId]);
  });

  test("gives a late viewer everyone who is publishing", async () => {
    const { streamId, host, guest } = await startStreamWithGuest();
    const lateViewer = await createDevice();
    await lateViewer.join(streamId);
    await expect.poll(lateViewer.listUserIds).toEqual([host.userId, guest.userId].sort());
  });

  test("does not forward a user who is not on stage", async () => {
    const { streamId, host, viewer } = await startStream();
    await viewer.startPublishing();
    const guest = await createDevice();
    await setStageUserIds(streamId, [host.userId, guest.userId]);
    await guest.join(streamId);
    await guest.startPublishing();
    await expect.poll(host.listUserIds).toEqual([guest.userId]);
  });

  test("stops forwarding a removed guest who keeps publishing", async () => {
    const { streamId, host } = await startStreamWithGuest();
    await setStageUserIds(streamId, [host.userId]);
    await expect.poll(host.listUserIds).toEqual([]);
  });

  test("reports a muted microphone", async () => {
    const { host, viewer } = await startStream();
    await host.setMicrophoneEnabled(false);
    await expect
      .poll(viewer.listParticipants)
      .toMatchObject([{ isMicrophoneEnabled: false, isCameraEnabled: true }]);
  });

  test("reports a disabled camera", async () => {
    const { host, viewer } = await startStream();
    await host.setCameraEnabled(false);
    await expect
      .poll(viewer.listParticipants)
      .toMatchObject([{ isMicrophoneEnabled: true, isCameraEnabled: false }]);
  });

  test.each(["stopPublishing", "leave"] as const)("removes a participant after %s", async (method) => {
    const { host, viewer } = await startStream();
    await host[method]();
    await expect.poll(viewer.listUserIds).toEqual([]);
  });

  test("reports nobody after leaving", async () => {
    const { viewer } = await startStream();
    await viewer.leave();
    expect(await viewer.listUserIds()).toEqual([]);
  });

  test("carries only the stream that was joined last", async () => {
    const [first, second] = await Promise.all([startStream(), startStream()]);
    await first.viewer.join(second.streamId);
    await expect.poll(first.viewer.listUserIds).toEqual([second.host.userId]);
  });

  test("applies the viewer limit to viewers only", async () => {
    const streamId = randomUUID();
    const [host, lastViewer, ...viewers] = await Promise.all(
      Array.from({ length: viewerLimit + 2 }, createDevice),
    );
    await setStageUserIds(streamId, [host.userId]);
    for (const viewer of viewers) expect(await viewer.join(streamId)).toBeUndefined();

    expect(await lastViewer.join(streamId)).toEqual({ code: "audienceFull", params: { limit: viewerLimit } });
    expect(await host.join(streamId)).toBeUndefined();
  });
}
