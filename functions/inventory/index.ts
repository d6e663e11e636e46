import { inventoryCommandSchema } from "@hatchport/domain";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { deleteItems } from "./deleteItems";
import { setQuantities } from "./setQuantities";

const COMMAND_RATE_LIMIT: RateLimit = { name: "inventoryCommands", maxPerHour: 1000 };

export function createInventoryFunctions(): FunctionGroup {
  return {
    runInventoryCommand: defineCallable(inventoryCommandSchema, async (callerId, command) => {
      await enforceRateLimit(callerId, COMMAND_RATE_LIMIT);
      return command.type === "deleteItems"
        ? deleteItems(callerId, command.itemIds)
        : setQuantities(callerId, command.quantities);
    }),
  };
}
