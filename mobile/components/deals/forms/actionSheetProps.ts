import type { Deal, DealAction } from "@hatchport/domain";

import type { DealActionTarget } from "@/hooks/deals/useDealContext";
import type { DirectAction } from "@/hooks/deals/useDirectActions";

export type FormAction = Exclude<DealAction, DirectAction>;

export interface OpenedAction extends DealActionTarget {
  action: FormAction;
  /** The deal as it was when the form opened, so that the command names what the user saw. */
  deal: Deal;
}

export interface ActionSheetProps extends OpenedAction {
  onClose(): void;
}

export function getTargetProofId({ deal, proofId }: OpenedAction): string {
  return proofId ?? deal.pendingProofIds[0];
}
