import type { DealAction } from "@hatchport/domain";

const MAX_FOOTER_ACTION_COUNT = 3;

export const OFFER_ACTIONS: DealAction[] = [
  "acceptOffer",
  "counterOffer",
  "rejectOffer",
  "withdrawOffer",
  "renewOffer",
];

/** The actions that advance a deal or answer the other party. */
const FOOTER_ACTIONS: DealAction[] = [
  ...OFFER_ACTIONS,
  "confirmCancel",
  "declineCancel",
  "uploadProof",
  "acknowledgeProof",
  "rejectProof",
  "addShipment",
  "confirmDelivery",
  "completeDeal",
  "markRefundSent",
  "confirmRefund",
  "reportProblem",
];

/** These start from the checklist, or from the notice that they withdraw. */
const INLINE_ACTIONS: DealAction[] = [
  "addPaper",
  "updatePaper",
  "removePaper",
  "withdrawCancel",
  "withdrawProblem",
];

export function getFooterActions(availableActions: DealAction[]): DealAction[] {
  return availableActions
    .filter((action) => FOOTER_ACTIONS.includes(action))
    .slice(0, MAX_FOOTER_ACTION_COUNT);
}

export function getMenuActions(availableActions: DealAction[]): DealAction[] {
  const placedActions = [...getFooterActions(availableActions), ...INLINE_ACTIONS];
  return availableActions.filter((action) => !placedActions.includes(action));
}
