import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import type { PreparingReplay } from "@hatchport/domain";
import { getStreamRef } from "@hatchport/functions/live/references";
import { removeReplaysOfHost, startReplay } from "@hatchport/functions/replays";
import { deleteReplay } from "@hatchport/functions/replays/deleteReplay";
import type { RecordingStore } from "@hatchport/functions/replays/recordingStore";
import { MAX_TASK_ATTEMPTS } from "@hatchport/functions/replays/replayQueue";
import { runReplayTask } from "@hatchport/functions/replays/runReplayTask";
import { afterEach, expect, test, vi } from "vitest";

import { createAccount } from "../../support/accounts";
import { PULSE_DURATION_MS, RED } from "../../support/replays/clips";
import { decodeReplay } from "../../support/replays/decodedReplay";
import { createEndedStream, getReplayFile, listStoredNames } from "../../support/replays/endedStreams";
import { readStream } from "../../support/streams";

const ports = createDevServerPorts();

afterEach(() => vi.unstubAllEnvs());

function overrideStore(overrides: Partial<RecordingStore>) {
  return { ...ports, recordingStore: { ...ports.recordingStore!, ...overrides } };
}

async function readReplay(streamId: string) {
  return (await readStream(streamId)).replay;
}

function buildPreparingReplay(segmentCount: number): PreparingReplay {
  return { state: "preparing", segmentCount, composedSegmentIndexes: [], updatedAt: Date.now() };
}

/** Returns the first task of a replay that is being prepared, without enqueuing it. */
async function createSegmentTask() {
  const streamId = await createEndedStream(await createAccount(), { replay: buildPreparingReplay(1) });
  return { type: "segment", streamId, segmentIndex: 0 } as const;
}

const failingPorts = overrideStore({ downloadFile: () => Promise.reject(new Error("The store is down")) });

test("starting a replay twice leaves one file, one poster and no recordings", async () => {
  const streamId = await createEndedStream(await createAccount());
  await Promise.all([startReplay(ports, streamId), startReplay(ports, streamId)]);

  await expect.poll(() => readReplay(streamId)).toMatchObject({ state: "ready", durationMs: 400 });
  await expect.poll(() => listStoredNames(streamId)).toEqual(["poster.jpg", "replay.mp4"]);
});

test("the task queue joins the picture and sound of three segments in order", async () => {
  // Each segment of one second has its pulse at a different offset.
  const pulseTimesMs = [100, 1400, 2700];
  const streamId = await createEndedStream(await createAccount(), {
    durationMs: 3000,
    replay: buildPreparingReplay(3),
    pulseTimesMs,
  });

  await startReplay(ports, streamId);

  await expect.poll(() => readReplay(streamId)).toMatchObject({ state: "ready" });
  const replay = await decodeReplay(getReplayFile(await readStream(streamId)));
  expect(replay.videoDurationMs).toBe(3000);
  for (const timeMs of pulseTimesMs.map((startMs) => startMs + PULSE_DURATION_MS / 2)) {
    expect(replay.findColor(timeMs, [255, 255, 255]), `picture at ${timeMs} ms`).toBeDefined();
    expect(replay.getToneLevel(timeMs, RED.toneHz), `sound at ${timeMs} ms`).toBeGreaterThan(0.2);
  }
});

test("tasks that are delivered again leave a ready replay unchanged", async () => {
  const task = await createSegmentTask();
  await runReplayTask(ports, task, 0);
  await expect.poll(() => readReplay(task.streamId)).toMatchObject({ state: "ready" });
  const expected = await readStream(task.streamId);

  await runReplayTask(ports, task, 0);
  await runReplayTask(ports, { type: "assemble", streamId: task.streamId }, 0);
  await startReplay(ports, task.streamId);

  expect(await readStream(task.streamId)).toEqual(expected);
  expect(await listStoredNames(task.streamId)).toEqual(["poster.jpg", "replay.mp4"]);
});

test("a failed attempt requests another", async () => {
  const task = await createSegmentTask();
  await expect(runReplayTask(failingPorts, task, 0)).rejects.toThrow("The store is down");
  expect(await readReplay(task.streamId)).toMatchObject({ state: "preparing" });
});

test("the last failed attempt fails the replay and keeps the recordings", async () => {
  const task = await createSegmentTask();
  await runReplayTask(failingPorts, task, MAX_TASK_ATTEMPTS - 1);
  expect(await readReplay(task.streamId)).toMatchObject({ state: "failed", failure: "compositionFailed" });
  expect(await listStoredNames(task.streamId)).toEqual([expect.stringMatching(/\.webm$/)]);
});

test("a server without ffmpeg reports the replay as unavailable", async () => {
  const task = await createSegmentTask();
  vi.stubEnv("PATH", "/nonexistent");
  await runReplayTask(ports, task, 0);
  expect(await readReplay(task.streamId)).toMatchObject({ state: "failed", failure: "unavailable" });
});

test("a server without a recording store reports the replay as unavailable", async () => {
  const streamId = await createEndedStream(await createAccount(), { isRecorded: false });
  await startReplay({ ...ports, recordingStore: undefined }, streamId);
  expect(await readReplay(streamId)).toMatchObject({ state: "failed", failure: "unavailable" });
});

test("a stream without recordings is reported as not recorded", async () => {
  const streamId = await createEndedStream(await createAccount(), { isRecorded: false });
  await startReplay(ports, streamId);
  expect(await readReplay(streamId)).toMatchObject({ state: "failed", failure: "notRecorded" });
});

test("a replay that is deleted while it is composed leaves no files", async () => {
  const task = await createSegmentTask();
  const deletingPorts = overrideStore({
    async downloadFile(storePath, localFile) {
      await ports.recordingStore!.downloadFile(storePath, localFile);
      await deleteReplay(ports, task.streamId);
    },
  });
  await runReplayTask(deletingPorts, task, 0);
  expect(await listStoredNames(task.streamId)).toEqual([]);
});

test("removing a host's replays leaves those of other hosts", async () => {
  const hosts = await Promise.all([createAccount(), createAccount()]);
  const streamIds = await Promise.all(hosts.map((host) => createEndedStream(host, { isRecorded: false })));
  await removeReplaysOfHost(ports, hosts[0].id);
  const snapshots = await Promise.all(streamIds.map((streamId) => getStreamRef(streamId).get()));
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, true]);
});
