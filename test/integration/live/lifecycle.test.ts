import { randomUUID } from "node:crypto";

import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { endStreamsOfUser, sweepStreams } from "@hatchport/functions/live";
import { MAX_SCHEDULED_STREAMS } from "@hatchport/functions/live/createStream";
import { getLeasesRef } from "@hatchport/functions/live/hostLease";
import { getStreamRef } from "@hatchport/functions/live/references";
import { recordHostHeartbeat } from "@hatchport/functions/live/streamLifecycle";
import { SCHEDULE_GRACE_PERIOD_MS } from "@hatchport/functions/live/sweepStreams";
import { HOST_HEARTBEAT_INTERVAL_MS, MAX_REPLAY_DURATION_MS } from "@hatchport/domain";
import { Timestamp } from "firebase-admin/firestore";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { listPresentUsers, startPresence } from "@/services/live/presenceService";
import { sendStreamCommand } from "@/services/live/streamService";

import { createClient, type Client } from "../../support/clients";
import {
  enterRoom,
  readStream,
  readStreamCollection,
  seatGuest,
  startStream,
  waitForTitleTranslation,
} from "../../support/streams";

const ports = createDevServerPorts();
const DETAILS = { title: "Rack tour", sourceLang: "de" } as const;

let host: Client;
let guest: Client;

beforeAll(async () => {
  guest = await createClient();
});

beforeEach(async () => {
  host = await createClient();
  return host.stop;
});

/** Backdates one lease instead of sweeping at a later time, which would end the streams of other tests. */
async function simulateHostAbsence(streamId: string, absenceMs: number) {
  await recordHostHeartbeat(
    ports,
    host.userId,
    streamId,
    Date.now() - HOST_HEARTBEAT_INTERVAL_MS - absenceMs,
  );
}

/** Postdates the heartbeat, so that the backend's own sweep finds no expired lease first. */
async function simulateHostReturn(streamId: string, absenceMs: number) {
  const { startedAt } = await readStream(streamId);
  await recordHostHeartbeat(
    ports,
    host.userId,
    streamId,
    startedAt! + HOST_HEARTBEAT_INTERVAL_MS + absenceMs,
  );
}

async function scheduleStream(scheduledAt = Date.now() + 3_600_000) {
  const streamId = randomUUID();
  await sendStreamCommand(host, streamId, { type: "schedule", ...DETAILS, scheduledAt });
  return streamId;
}

async function isStreamStored(streamId: string) {
  return (await getStreamRef(streamId).get()).exists;
}

describe("an absent host", () => {
  test("ends the stream after 60 s, with no viewer present", async () => {
    const streamId = await startStream(host);
    await simulateHostAbsence(streamId, 61_000);
    await sweepStreams(ports, Date.now());
    expect(await readStream(streamId)).toMatchObject({ state: "ended", endedAt: expect.any(Number) });
  });

  test("carries on after 59 s", async () => {
    const streamId = await startStream(host);
    await simulateHostReturn(streamId, 59_000);
    expect((await readStream(streamId)).state).toBe("live");
  });

  test("cannot revive the stream by returning before the sweep", async () => {
    const streamId = await startStream(host);
    await simulateHostReturn(streamId, 61_000);
    expect((await readStream(streamId)).state).toBe("ended");
  });
});

describe("the audience", () => {
  test("a vanished guest loses the seat", async () => {
    const streamId = await startStream(host);
    await seatGuest(host, guest, streamId);
    await enterRoom(guest, streamId, Date.now() - 46_000);
    await sendStreamCommand(host, streamId, { type: "heartbeat" });
    expect((await readStream(streamId)).stageUserIds).toEqual([host.userId]);
  });

  test("the viewer count changes at most every 10 s", async () => {
    const streamId = await startStream(host);
    const now = Date.now();
    async function countViewersAt(offsetMs: number) {
      await recordHostHeartbeat(ports, host.userId, streamId, now + offsetMs);
      return (await readStream(streamId)).viewerCount;
    }

    await enterRoom(guest, streamId);
    expect(await countViewersAt(0)).toBe(1);
    await enterRoom(guest, streamId, now - 46_000);
    expect(await countViewersAt(9_999)).toBe(1);
    expect(await countViewersAt(10_000)).toBe(0);
  });

  test("a heartbeat that changes nothing does not write the stream", async () => {
    const streamId = await startStream(host);
    await waitForTitleTranslation(streamId);
    const before = await getStreamRef(streamId).get();
    await sendStreamCommand(host, streamId, { type: "heartbeat" });
    expect((await getStreamRef(streamId).get()).updateTime).toEqual(before.updateTime);
  });

  test("a viewer is present from entering until leaving", async () => {
    const streamId = randomUUID();
    await sendStreamCommand(host, streamId, { type: "start", ...DETAILS });
    const leaveRoom = startPresence(guest, streamId, guest.account);
    await expect.poll(() => listPresentUsers(host, streamId)).toMatchObject([{ id: guest.userId }]);
    leaveRoom();
    await expect.poll(() => listPresentUsers(host, streamId)).toEqual([]);
  });
});

describe("starting and ending", () => {
  test("a repeated start keeps the first start time", async () => {
    const streamId = await startStream(host);
    const { startedAt } = await readStream(streamId);
    await sendStreamCommand(host, streamId, { type: "start", ...DETAILS });
    expect((await readStream(streamId)).startedAt).toBe(startedAt);
  });

  test("a host has one live stream at a time", async () => {
    await startStream(host);
    await expect(startStream(host)).rejects.toMatchObject({ code: "alreadyLive" });
  });

  test("a stream ends at the longest length that a replay covers", async () => {
    const streamId = await startStream(host);
    await getStreamRef(streamId).update({
      startedAt: Timestamp.fromMillis(Date.now() - MAX_REPLAY_DURATION_MS),
    });
    await sendStreamCommand(host, streamId, { type: "heartbeat" });
    expect((await readStream(streamId)).state).toBe("ended");
  });

  test("ending deletes the presence and the lease", async () => {
    const streamId = await startStream(host);
    await sendStreamCommand(host, streamId, { type: "end" });
    expect(await readStreamCollection(streamId, "presence")).toEqual([]);
    expect((await getLeasesRef().doc(streamId).get()).exists).toBe(false);
  });

  test("an ended stream can be neither changed nor restarted", async () => {
    const streamId = await startStream(host);
    await sendStreamCommand(host, streamId, { type: "end" });
    await expect(
      sendStreamCommand(host, streamId, { type: "setLayout", layout: "thirds" }),
    ).rejects.toMatchObject({ code: "streamNotLive" });
    await expect(sendStreamCommand(host, streamId, { type: "start", ...DETAILS })).rejects.toMatchObject({
      code: "streamAlreadyStarted",
    });
  });
});

describe("a scheduled stream", () => {
  test("goes live under the same id", async () => {
    const streamId = await scheduleStream();
    await sendStreamCommand(host, streamId, { type: "start", ...DETAILS });
    expect(await readStream(streamId)).toMatchObject({
      ...DETAILS,
      state: "live",
      stageUserIds: [host.userId],
    });
  });

  test("cannot lie in the past", async () => {
    await expect(scheduleStream(Date.now() - 1)).rejects.toMatchObject({ code: "scheduleInPast" });
  });

  test("is refused past the host's limit", async () => {
    for (let index = 0; index < MAX_SCHEDULED_STREAMS; index++) await scheduleStream();
    await expect(scheduleStream()).rejects.toMatchObject({ code: "tooManyScheduledStreams" });
  });

  test("is deleted when it is long overdue", async () => {
    const [overdueId, upcomingId] = [await scheduleStream(), await scheduleStream()];
    await waitForTitleTranslation(overdueId);
    await getStreamRef(overdueId).update({
      scheduledAt: Timestamp.fromMillis(Date.now() - SCHEDULE_GRACE_PERIOD_MS - 1),
    });
    // A sweep that races with another write leaves the stream to the next sweep.
    await expect
      .poll(() => sweepStreams(ports, Date.now()).then(() => isStreamStored(overdueId)))
      .toBe(false);
    expect(await isStreamStored(upcomingId)).toBe(true);
  });
});

describe("endStreamsOfUser", () => {
  test("ends the live stream and deletes the scheduled ones of a host", async () => {
    const [liveId, scheduledId] = [await startStream(host), await scheduleStream()];
    await endStreamsOfUser(ports, host.userId);
    expect((await readStream(liveId)).state).toBe("ended");
    expect(await isStreamStored(scheduledId)).toBe(false);
  });

  test("frees the seat of a guest", async () => {
    const streamId = await startStream(host);
    await seatGuest(host, guest, streamId);
    await endStreamsOfUser(ports, guest.userId);
    expect(await readStream(streamId)).toMatchObject({ state: "live", stageUserIds: [host.userId] });
  });
});
