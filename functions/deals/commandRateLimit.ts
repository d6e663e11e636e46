import { getCounterpartId, type DealCommandBody } from "@hatchport/domain";

import type { RateLimit } from "../common/rateLimit";

/** New deals are counted for each recipient, so that a busy show day passes and a flood of one trader does not. */
export function getCommandRateLimit(command: DealCommandBody, actorId: string): RateLimit {
  return command.type === "createDeal"
    ? { name: `newDeals_${getCounterpartId(command, actorId)}`, maxPerHour: 60 }
    : { name: "dealCommands", maxPerHour: 600 };
}
