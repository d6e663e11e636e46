import type { DealAction } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/core";
import { useDealContext, type DealActionTarget } from "@/hooks/deals/useDealContext";

interface ActionButtonProps extends Pick<ButtonProps, "variant" | "className"> {
  action: DealAction;
  target?: DealActionTarget;
}

/** Renders nothing unless the user can take `action` now. */
export function ActionButton({ action, target, ...buttonProps }: ActionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { deal, proofsById, availableActions, pendingAction, startAction } = useDealContext();
  if (!availableActions.includes(action)) return null;
  const answersProof = action === "acknowledgeProof" || action === "rejectProof";
  // A proof is part of the log, which arrives after the deal.
  const isProofMissing = answersProof && !proofsById.has(target?.proofId ?? deal.pendingProofIds[0]);
  return (
    <Button
      requiresConnection
      variant="outlined"
      label={t(`deals.actions.${action}`)}
      isLoading={pendingAction === action}
      isDisabled={isProofMissing || (pendingAction !== undefined && pendingAction !== action)}
      onPress={() => startAction(action, target)}
      {...buttonProps}
    />
  );
}
