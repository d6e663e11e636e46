import type { Deal, DealAction, Paper } from "@hatchport/domain";
import { createContext, useContext } from "react";

import type { DealLog } from "./useDealLog";

/** The proof or paper that an action is about. */
export interface DealActionTarget {
  /** Defaults to the oldest unanswered proof. */
  proofId?: string;
  paper?: Paper;
}

export interface DealContextValue extends DealLog {
  deal: Deal;
  /** What the signed-in user can do now, the most important action first. */
  availableActions: DealAction[];
  /** The action whose command is in flight. */
  pendingAction: DealAction | undefined;
  /** Opens the action's form, or sends its command after any confirmation. */
  startAction(action: DealAction, target?: DealActionTarget): void;
}

export const DealContext = createContext<DealContextValue | undefined>(undefined);

export function useDealContext(): DealContextValue {
  const value = useContext(DealContext);
  if (!value) throw new Error("useDealContext was called outside a DealProvider");
  return value;
}
