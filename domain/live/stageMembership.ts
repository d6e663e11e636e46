import { AppError } from "../common";
import { MAX_STAGE_SIZE, type Stream } from "./stream";

type StageMembership = Pick<Stream, "stageUserIds" | "stageNames" | "invitedUserIds">;

export function assertStreamHost(stream: Stream, userId: string): void {
  if (stream.hostId !== userId) {
    throw new AppError("forbidden", `userId=${userId} is not the host of streamId=${stream.id}`);
  }
}

export function assertStreamLive(stream: Stream): void {
  if (stream.state !== "live") {
    throw new AppError("streamNotLive", `streamId=${stream.id} has state=${stream.state}`);
  }
}

export function assertSeatAvailable(stream: Stream): void {
  if (stream.stageUserIds.length >= MAX_STAGE_SIZE) {
    throw new AppError("stageFull", `streamId=${stream.id} already has ${MAX_STAGE_SIZE} users on stage`);
  }
}

/** Returns the membership with `guest` in the last seat, or throws `stageFull`. */
export function addGuest(stream: Stream, guest: { id: string; displayName: string }): StageMembership {
  assertSeatAvailable(stream);
  return {
    stageUserIds: [...stream.stageUserIds, guest.id],
    stageNames: { ...stream.stageNames, [guest.id]: guest.displayName },
    invitedUserIds: stream.invitedUserIds.filter((userId) => userId !== guest.id),
  };
}

/** Returns the membership without the seats and invitations of `guestIds`. The host always stays. */
export function removeGuests(stream: Stream, guestIds: string[]): StageMembership {
  const isKept = (userId: string): boolean => userId === stream.hostId || !guestIds.includes(userId);
  return {
    stageUserIds: stream.stageUserIds.filter(isKept),
    stageNames: Object.fromEntries(Object.entries(stream.stageNames).filter(([userId]) => isKept(userId))),
    invitedUserIds: stream.invitedUserIds.filter(isKept),
  };
}
