import { AppError } from "@hatchport/domain";

import { getStageRequestRef, getStreamRef } from "./references";
import { updateAsHost } from "./updateLiveStream";

const MAX_SILENCED_USERS = 500;

export function removeChatLine(hostId: string, streamId: string, lineId: string): Promise<void> {
  return updateAsHost(hostId, streamId, (_stream, transaction) => {
    transaction.delete(getStreamRef(streamId).collection("chat").doc(lineId));
    return {};
  });
}

export function setSilenced(
  hostId: string,
  streamId: string,
  { userId, isSilenced }: { userId: string; isSilenced: boolean },
): Promise<void> {
  return updateAsHost(hostId, streamId, (stream, transaction) => {
    if (userId === hostId) throw new AppError("invalidInput", "userId equals the host's id");
    const otherUserIds = stream.silencedUserIds.filter((silencedId) => silencedId !== userId);
    if (!isSilenced) return { silencedUserIds: otherUserIds };
    if (otherUserIds.length >= MAX_SILENCED_USERS) {
      throw new AppError(
        "forbidden",
        `streamId=${streamId} already has ${MAX_SILENCED_USERS} silenced users`,
      );
    }
    transaction.delete(getStageRequestRef(streamId, userId));
    return { silencedUserIds: [...otherUserIds, userId] };
  });
}
