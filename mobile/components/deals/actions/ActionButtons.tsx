import type { Deal, DealAction } from "@hatchport/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useDealContext } from "@/hooks/deals/useDealContext";

import { ActionButton } from "./ActionButton";

/** An action can be available without being the expected one, such as shipping during a weather hold. */
function isNextStep(deal: Deal, action: DealAction): boolean {
  if (action === "uploadProof") return deal.pendingProofIds.length === 0;
  if (action === "addShipment") return !deal.weatherHold && deal.shipDate?.isConfirmed !== false;
  if (action === "confirmDelivery") return !deal.problem && !deal.cancelRequest;
  if (action === "completeDeal") return deal.status === "shipped" && !deal.problem;
  if (action === "confirmRefund") return deal.refund?.state === "sent";
  return action !== "withdrawOffer";
}

interface ActionButtonsProps {
  actions: DealAction[];
  /** No action is filled during an upload, so that the user does not send the same step again. */
  hasUploads?: boolean;
}

/** The first action is filled if it is the next step, and the others are outlined below it. */
export function ActionButtons({ actions, hasUploads }: ActionButtonsProps): ReactElement {
  const { deal } = useDealContext();
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action, index) => (
        <ActionButton
          key={action}
          action={action}
          variant={index === 0 && !hasUploads && isNextStep(deal, action) ? "filled" : "outlined"}
          className={index === 0 ? "w-full" : "max-w-full grow"}
        />
      ))}
    </View>
  );
}
