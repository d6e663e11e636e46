import type { StageRequest, StreamCommand } from "@hatchport/domain";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { blockUser } from "@/services/chat/blockService";
import { requestSeat, withdrawSeatRequest } from "@/services/live/stageRequestService";
import { sendStreamCommand } from "@/services/live/streamService";

import { createClient, type Client } from "../../support/clients";
import { createItem } from "../../support/items";
import {
  enterRoom,
  readHistory,
  readStream,
  readStreamCollection,
  seatGuest,
  startStream,
} from "../../support/streams";

let host: Client;
let viewer: Client;
let others: Client[];
let streamId: string;

beforeAll(async () => {
  [viewer, ...others] = await Promise.all(Array.from({ length: 4 }, () => createClient()));
});

beforeEach(async () => {
  host = await createClient();
  streamId = await startStream(host);
  await enterRoom(viewer, streamId);
  return host.stop;
});

function sendAs(client: Client, command: StreamCommand) {
  return sendStreamCommand(client, streamId, command);
}

function requestViewerSeat() {
  return requestSeat(viewer, streamId, viewer.account);
}

async function readGuestIds() {
  return (await readStream(streamId)).stageUserIds.slice(1);
}

async function seatGuests(guests: Client[]) {
  for (const guest of guests) await seatGuest(host, guest, streamId);
}

describe("invitations", () => {
  test("seat a guest only when the guest accepts", async () => {
    await sendAs(host, { type: "invite", userId: viewer.userId });
    expect(await readGuestIds()).toEqual([]);
    await sendAs(viewer, { type: "acceptInvitation" });
    expect(await readGuestIds()).toEqual([viewer.userId]);
  });

  test("cannot be accepted after declining", async () => {
    await sendAs(host, { type: "invite", userId: viewer.userId });
    await sendAs(viewer, { type: "leaveStage" });
    await expect(sendAs(viewer, { type: "acceptInvitation" })).rejects.toMatchObject({ code: "notInvited" });
  });

  test("do not let a removed guest return", async () => {
    await seatGuests([viewer]);
    await sendAs(host, { type: "removeGuest", userId: viewer.userId });
    await expect(sendAs(viewer, { type: "acceptInvitation" })).rejects.toMatchObject({ code: "notInvited" });
  });
});

describe("requests", () => {
  test("seat the viewer once, even when the approval is repeated", async () => {
    await requestViewerSeat();
    await sendAs(host, { type: "approveRequest", userId: viewer.userId });
    await sendAs(host, { type: "approveRequest", userId: viewer.userId });
    expect(await readGuestIds()).toEqual([viewer.userId]);
    expect(await readStreamCollection<StageRequest>(streamId, "requests")).toEqual([]);
  });

  test("cannot be approved after a withdrawal", async () => {
    await requestViewerSeat();
    await withdrawSeatRequest(viewer, streamId);
    await expect(sendAs(host, { type: "approveRequest", userId: viewer.userId })).rejects.toMatchObject({
      code: "notFound",
    });
  });

  test("cannot be approved after the viewer has vanished", async () => {
    await requestViewerSeat();
    await enterRoom(viewer, streamId, Date.now() - 46_000);
    await expect(sendAs(host, { type: "approveRequest", userId: viewer.userId })).rejects.toMatchObject({
      code: "viewerLeft",
    });
  });

  test("cannot be repeated right after a decline", async () => {
    await requestViewerSeat();
    await sendAs(host, { type: "declineRequest", userId: viewer.userId });
    await expect(requestViewerSeat()).rejects.toMatchObject({ code: "requestDeclined" });
  });

  test("are refused from a blocked viewer", async () => {
    await blockUser(host, viewer.userId);
    await expect(requestViewerSeat()).rejects.toMatchObject({ code: "blocked" });
  });
});

describe("a full stage", () => {
  test("refuses a request and an invitation", async () => {
    await seatGuests(others);
    await expect(requestViewerSeat()).rejects.toMatchObject({ code: "stageFull" });
    await expect(sendAs(host, { type: "invite", userId: viewer.userId })).rejects.toMatchObject({
      code: "stageFull",
    });
  });

  test("refuses the loser of a race for the last seat", async () => {
    const [invitee, ...guests] = others;
    await seatGuests(guests);
    await enterRoom(invitee, streamId);
    await sendAs(host, { type: "invite", userId: invitee.userId });
    await requestViewerSeat();

    const results = await Promise.allSettled([
      sendAs(invitee, { type: "acceptInvitation" }),
      sendAs(host, { type: "approveRequest", userId: viewer.userId }),
    ]);

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { code: "stageFull" } },
    ]);
    expect(await readGuestIds()).toHaveLength(3);
  });
});

test("a guest can run no host command", async () => {
  await seatGuests([viewer]);
  const { userId } = others[0];
  const commands: StreamCommand[] = [
    { type: "start", title: "Mine now", sourceLang: "en" },
    { type: "cancel" },
    { type: "end" },
    { type: "heartbeat" },
    { type: "setLayout", layout: "thirds" },
    { type: "pinItem", itemId: null },
    { type: "invite", userId },
    { type: "approveRequest", userId },
    { type: "declineRequest", userId },
    { type: "removeGuest", userId },
    { type: "removeChatLine", lineId: "a" },
    { type: "setSilenced", userId, isSilenced: true },
  ];
  for (const command of commands) {
    await expect(sendAs(viewer, command), command.type).rejects.toMatchObject({ code: "forbidden" });
  }
});

test("the host keeps the first seat", async () => {
  await sendAs(host, { type: "leaveStage" });
  expect((await readStream(streamId)).stageUserIds).toEqual([host.userId]);
});

test("the history has one entry for each change of the stage", async () => {
  const item = await createItem(host.userId);
  await seatGuests([viewer]);
  await sendAs(host, { type: "setLayout", layout: "thirds" });
  await sendAs(host, { type: "setLayout", layout: "thirds" });
  await sendAs(host, { type: "pinItem", itemId: item.id });
  await sendAs(viewer, { type: "leaveStage" });

  expect(await readHistory(streamId)).toMatchObject([
    { offsetMs: 0, stageUserIds: [host.userId], layout: "grid" },
    { stageUserIds: [host.userId, viewer.userId], names: { [viewer.userId]: viewer.account.displayName } },
    { layout: "thirds", pinnedItem: null },
    { pinnedItem: { itemId: item.id, priceMinor: item.priceMinor } },
    { stageUserIds: [host.userId] },
  ]);
});

describe("pinning", () => {
  test("refuses another trader's item", async () => {
    const item = await createItem(viewer.userId);
    await expect(sendAs(host, { type: "pinItem", itemId: item.id })).rejects.toMatchObject({
      code: "notFound",
    });
  });

  test("refuses an unlisted item", async () => {
    const item = await createItem(host.userId, { listed: false });
    await expect(sendAs(host, { type: "pinItem", itemId: item.id })).rejects.toMatchObject({
      code: "pinNeedsListing",
    });
  });
});
