import { inventoryCommandSchema, translateItemDescriptionSchema } from "@hatchport/domain";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import type { ServerPorts } from "../ports";
import { TRANSLATION_RUNTIME_OPTIONS } from "../translation";
import { deleteItems } from "./deleteItems";
import { setQuantities } from "./setQuantities";
import { translateDescription } from "./translateDescription";

const COMMAND_RATE_LIMIT: RateLimit = { name: "inventoryCommands", maxPerHour: 1000 };

export function createInventoryFunctions(ports: ServerPorts): FunctionGroup {
  return {
    runInventoryCommand: defineCallable(inventoryCommandSchema, async (callerId, command) => {
      await enforceRateLimit(callerId, COMMAND_RATE_LIMIT);
      return command.type === "deleteItems"
        ? deleteItems(callerId, command.itemIds)
        : setQuantities(callerId, command.quantities);
    }),

    translateItemDescription: defineCallable(
      translateItemDescriptionSchema,
      (callerId, input) => translateDescription(ports.translator, callerId, input),
      TRANSLATION_RUNTIME_OPTIONS,
    ),
  };
}
