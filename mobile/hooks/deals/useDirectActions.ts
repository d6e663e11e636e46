import type { Deal, DealAction, DealCommandBody } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

import { useMoneyFormat } from "../useMoneyFormat";
import { requestConfirmation } from "../useOverlays";
import { useDealCommand } from "./useDealCommand";
import type { DealActionTarget } from "./useDealContext";

/** The actions that need no input. Each command names the offer or request that is on screen. */
const COMMAND_BUILDERS = {
  acceptOffer: (deal) => ({ type: "acceptOffer", offerId: deal.currentOfferId }),
  rejectOffer: (deal) => ({ type: "rejectOffer", offerId: deal.currentOfferId }),
  withdrawOffer: (deal) => ({ type: "withdrawOffer", offerId: deal.currentOfferId }),
  removePaper: (_deal, { paper }) => ({ type: "removePaper", paperId: paper!.id, revision: paper!.revision }),
  confirmShipDate: (deal) => ({ type: "confirmShipDate", proposalId: deal.shipDate!.id }),
  liftWeatherHold: () => ({ type: "liftWeatherHold" }),
  confirmDelivery: () => ({ type: "confirmDelivery" }),
  completeDeal: () => ({ type: "completeDeal" }),
  withdrawProblem: (deal) => ({ type: "withdrawProblem", problemId: deal.problem!.id }),
  confirmCancel: (deal) => ({ type: "confirmCancel", requestId: deal.cancelRequest!.id }),
  declineCancel: (deal) => ({ type: "declineCancel", requestId: deal.cancelRequest!.id }),
  withdrawCancel: (deal) => ({ type: "withdrawCancel", requestId: deal.cancelRequest!.id }),
  confirmRefund: () => ({ type: "confirmRefund" }),
  archiveDeal: () => ({ type: "archiveDeal" }),
  unarchiveDeal: () => ({ type: "unarchiveDeal" }),
} satisfies { [Action in DealAction]?: (deal: Deal, target: DealActionTarget) => DealCommandBody<Action> };

export type DirectAction = keyof typeof COMMAND_BUILDERS;

/** The direct actions that cannot be undone. */
const CONFIRMATIONS = {
  acceptOffer: { isDestructive: false },
  rejectOffer: { isDestructive: true },
  withdrawOffer: { isDestructive: true },
  removePaper: { isDestructive: true },
  confirmDelivery: { isDestructive: false },
  completeDeal: { isDestructive: false },
  confirmCancel: { isDestructive: true },
  confirmRefund: { isDestructive: false },
};

export function isDirectAction(action: DealAction): action is DirectAction {
  return action in COMMAND_BUILDERS;
}

function needsConfirmation(action: DirectAction): action is keyof typeof CONFIRMATIONS {
  return action in CONFIRMATIONS;
}

interface DirectActions {
  pendingAction: DirectAction | undefined;
  runAction(action: DirectAction, target: DealActionTarget): Promise<void>;
}

export function useDirectActions(deal: Deal): DirectActions {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const command = useDealCommand();

  function confirmAction(action: keyof typeof CONFIRMATIONS): Promise<boolean> {
    return requestConfirmation({
      ...CONFIRMATIONS[action],
      title: t(`deals.confirm.${action}.title`),
      message: t(`deals.confirm.${action}.message`, {
        total: formatMoney(deal.totalMinor, deal.currency),
        paid: formatMoney(deal.paidMinor, deal.currency),
      }),
      confirmLabel: t(`deals.actions.${action}`),
      cancelLabel: t("deals.confirm.notNow"),
    });
  }

  return {
    pendingAction: command.isPending ? (command.variables.type as DirectAction) : undefined,
    async runAction(action, target) {
      if (needsConfirmation(action) && !(await confirmAction(action))) return;
      command.mutate({ ...COMMAND_BUILDERS[action](deal, target), dealId: deal.id });
    },
  };
}
