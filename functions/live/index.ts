import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";

export function createLiveFunctions(_ports: ServerPorts): FunctionGroup {
  return {};
}
