import { AppError, type ReplayCommand } from "@hatchport/domain";

import { findStream } from "../live/references";
import type { ServerPorts } from "../ports";
import { deleteReplay } from "./deleteReplay";
import { retryReplay } from "./startReplay";
import { translateCaptions } from "./translateCaptions";

/** Any signed-in user may have captions translated. Only the host may retry or delete. */
export async function runReplayCommand(
  ports: ServerPorts,
  callerId: string,
  command: ReplayCommand,
): Promise<void> {
  const stream = await findStream(command.streamId);
  if (stream?.state !== "ended") throw new AppError("notFound", `streamId=${command.streamId} has no replay`);
  if (command.type === "translateCaptions")
    return translateCaptions(ports.translator, callerId, stream, command);

  if (stream.hostId !== callerId) {
    throw new AppError("forbidden", `userId=${callerId} is not the host of streamId=${stream.id}`);
  }
  return command.type === "retry" ? retryReplay(ports, stream) : deleteReplay(ports, stream.id);
}
