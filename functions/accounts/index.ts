import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";

export function createAccountFunctions(_ports: ServerPorts): FunctionGroup {
  return {};
}
