import { createAccountFunctions } from "./accounts";
import { createChatFunctions } from "./chat";
import type { FunctionGroup } from "./common/functionGroup";
import { createDealFunctions } from "./deals";
import { createInventoryFunctions } from "./inventory";
import { createLiveFunctions } from "./live";
import type { ServerPorts } from "./ports";
import { createReplayFunctions } from "./replays";

/** Builds every Cloud Function on the ports that the entry point chose. */
export function createFunctions(ports: ServerPorts): FunctionGroup {
  return {
    ...createAccountFunctions(ports),
    ...createChatFunctions(ports),
    ...createDealFunctions(ports),
    ...createInventoryFunctions(ports),
    ...createLiveFunctions(ports),
    ...createReplayFunctions(ports),
  };
}
