import { addGuest, AppError, assertSeatAvailable, type Stream, type User } from "@hatchport/domain";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { assertNotBlocked } from "../chat/blocks";
import { getUserRef } from "../chat/references";
import { decodeSnapshot, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { notifyUser } from "../notifications/notifyUser";
import type { ServerPorts } from "../ports";
import { findPresence } from "./audience";
import { getStageRequestRef } from "./references";
import { updateAsHost, updateLiveStream } from "./updateLiveStream";

const STAGE_INVITATION_LIMIT: RateLimit = { name: "stageInvitation", maxPerHour: 60 };

async function seatGuest(stream: Stream, transaction: Transaction, userId: string): Promise<Partial<Stream>> {
  const [guest] = await Promise.all([
    findPresence(stream.id, userId, Date.now()),
    assertNotBlocked(stream.hostId, userId),
  ]);
  if (!guest) throw new AppError("viewerLeft", `userId=${userId} is not present in streamId=${stream.id}`);
  transaction.delete(getStageRequestRef(stream.id, userId));
  return addGuest(stream, guest);
}

/** Invites any trader. One who is not watching gets a notification that leads to the room. */
export async function inviteGuest(
  ports: ServerPorts,
  hostId: string,
  streamId: string,
  userId: string,
): Promise<void> {
  const profiles = await getDatabase().getAll(getUserRef(hostId), getUserRef(userId));
  const [host, invitee] = profiles.map((profile) => decodeSnapshot<User>(profile));
  if (!host || !invitee) throw new AppError("notFound", `No profile for userId=${host ? userId : hostId}`);
  await assertNotBlocked(hostId, userId);
  await enforceRateLimit(hostId, STAGE_INVITATION_LIMIT);
  await updateAsHost(hostId, streamId, (stream) => {
    if ([...stream.stageUserIds, ...stream.invitedUserIds].includes(userId)) return {};
    assertSeatAvailable(stream);
    return { invitedUserIds: [...stream.invitedUserIds, userId] };
  });

  if (await findPresence(streamId, userId, Date.now())) return;
  await notifyUser(ports.notifier, invitee, (getText) => ({
    title: getText("live.list.live"),
    body: getText("live.invitation.message", { name: host.displayName }),
    route: `/stream/${streamId}`,
  }));
}

export function acceptInvitation(callerId: string, streamId: string): Promise<void> {
  return updateLiveStream(streamId, (stream, transaction) => {
    if (stream.stageUserIds.includes(callerId)) return {};
    if (!stream.invitedUserIds.includes(callerId)) {
      throw new AppError("notInvited", `userId=${callerId} has no invitation to streamId=${streamId}`);
    }
    return seatGuest(stream, transaction, callerId);
  });
}

export function approveRequest(hostId: string, streamId: string, userId: string): Promise<void> {
  return updateAsHost(hostId, streamId, async (stream, transaction) => {
    if (stream.stageUserIds.includes(userId)) return {};
    const request = await transaction.get(getStageRequestRef(streamId, userId));
    if (request.get("state") !== "pending") {
      throw new AppError("notFound", `userId=${userId} has no pending request in streamId=${streamId}`);
    }
    return seatGuest(stream, transaction, userId);
  });
}

export function declineRequest(hostId: string, streamId: string, userId: string): Promise<void> {
  return updateAsHost(hostId, streamId, async (_stream, transaction) => {
    const request = await transaction.get(getStageRequestRef(streamId, userId));
    if (request.exists)
      transaction.update(request.ref, { state: "declined", at: FieldValue.serverTimestamp() });
    return {};
  });
}
