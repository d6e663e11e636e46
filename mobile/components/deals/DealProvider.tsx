import { getAvailableActions, type Deal, type DealAction } from "@hatchport/domain";
import { useState, type ReactElement, type ReactNode } from "react";

import { DealContext, type DealActionTarget } from "@/hooks/deals/useDealContext";
import { useDealLog } from "@/hooks/deals/useDealLog";
import { isDirectAction, useDirectActions } from "@/hooks/deals/useDirectActions";
import { useProfile } from "@/hooks/useAppContext";

import { ACTION_SHEETS } from "./forms/actionSheets";
import type { OpenedAction } from "./forms/actionSheetProps";

/** Provides a deal with its log and actions, and renders the form of the action that was started. */
export function DealProvider({ deal, children }: { deal: Deal; children: ReactNode }): ReactElement {
  const availableActions = getAvailableActions(deal, useProfile().id);
  const log = useDealLog(deal);
  const { pendingAction, runAction } = useDirectActions(deal);
  const [openedAction, setOpenedAction] = useState<OpenedAction>();
  const ActionSheet = openedAction && ACTION_SHEETS[openedAction.action];

  function startAction(action: DealAction, target: DealActionTarget = {}): void {
    if (isDirectAction(action)) void runAction(action, target);
    else setOpenedAction({ action, deal, ...target });
  }

  return (
    <DealContext value={{ ...log, deal, availableActions, pendingAction, startAction }}>
      {children}
      {ActionSheet && <ActionSheet {...openedAction} onClose={() => setOpenedAction(undefined)} />}
    </DealContext>
  );
}
