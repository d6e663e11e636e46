import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";

export function createInventoryFunctions(_ports: ServerPorts): FunctionGroup {
  return {};
}
