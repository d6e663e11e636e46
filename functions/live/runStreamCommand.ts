import { removeGuests, type StreamCommandInput } from "@hatchport/domain";

import type { ServerPorts } from "../ports";
import { cancelScheduledStream, scheduleStream, startStream } from "./createStream";
import { acceptInvitation, approveRequest, declineRequest, inviteGuest } from "./guests";
import { removeChatLine, setSilenced } from "./moderation";
import { pinItem } from "./pinItem";
import { endStream, recordHostHeartbeat } from "./streamLifecycle";
import { updateAsHost, updateLiveStream } from "./updateLiveStream";

/** Runs one command. Each is idempotent, so a client may repeat one whose response it lost. */
export function runStreamCommand(
  ports: ServerPorts,
  callerId: string,
  { streamId, command }: StreamCommandInput,
): Promise<void> {
  switch (command.type) {
    case "schedule":
      return scheduleStream(callerId, streamId, command);
    case "cancel":
      return cancelScheduledStream(callerId, streamId);
    case "start":
      return startStream(callerId, streamId, command);
    case "heartbeat":
      return recordHostHeartbeat(ports, callerId, streamId, Date.now());
    case "end":
      return endStream(ports, callerId, streamId);
    case "setLayout":
      return updateAsHost(callerId, streamId, () => ({ layout: command.layout }));
    case "pinItem":
      return pinItem(callerId, streamId, command.itemId);
    case "invite":
      return inviteGuest(ports, callerId, streamId, command.userId);
    case "acceptInvitation":
      return acceptInvitation(callerId, streamId);
    case "approveRequest":
      return approveRequest(callerId, streamId, command.userId);
    case "declineRequest":
      return declineRequest(callerId, streamId, command.userId);
    case "removeGuest":
      return updateAsHost(callerId, streamId, (stream) => removeGuests(stream, [command.userId]));
    case "leaveStage":
      return updateLiveStream(streamId, (stream) => removeGuests(stream, [callerId]));
    case "removeChatLine":
      return removeChatLine(callerId, streamId, command.lineId);
    case "setSilenced":
      return setSilenced(callerId, streamId, command);
  }
}
