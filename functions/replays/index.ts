import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";

export function createReplayFunctions(_ports: ServerPorts): FunctionGroup {
  return {};
}
