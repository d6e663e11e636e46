import { sendDealCommand, type DealCommandInput } from "@/services/deals/dealCommands";

import { useSessionMutation, type Mutation } from "../useSessionMutation";

export type { DealCommandInput };

/** Sends a command and resolves with the id of its deal. */
export function useDealCommand(options?: { hasInlineError: boolean }): Mutation<DealCommandInput, string> {
  return useSessionMutation(sendDealCommand, options);
}
