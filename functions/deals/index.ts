import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";

export function createDealFunctions(_ports: ServerPorts): FunctionGroup {
  return {};
}
