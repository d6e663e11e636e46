import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";

export function createReplayFunctions(_ports: ServerPorts): FunctionGroup {
  return {};
}

/** Starts composing the replay of an ended stream. It is safe to call again. */
export async function startReplay(_ports: ServerPorts, _streamId: string): Promise<void> {}

/** Deletes every ended stream of `hostId`, with its files. */
export async function removeReplaysOfHost(_ports: ServerPorts, _hostId: string): Promise<void> {}
