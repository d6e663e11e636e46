import Archive from "lucide-react-native/icons/archive";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import Thermometer from "lucide-react-native/icons/thermometer";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useProfile } from "@/hooks/useAppContext";
import { formatInstant } from "@/utils/dateFormat";

import { ActionButton } from "../actions/ActionButton";
import { ProblemNotice } from "../shipping/ProblemNotice";
import { ShipDateProposalNotice } from "../shipping/ShipDateProposalNotice";
import { StaleDealNotice } from "../StaleDealNotice";
import { InstructionsChangeNotice } from "./InstructionsChangeNotice";
import { StatementNotice } from "./StatementNotice";

/** The exceptions, open requests and deadlines of the current deal. */
export function DealNotices(): ReactElement {
  const { t } = useTranslation();
  const { id: userId, language } = useProfile();
  const { deal, availableActions } = useDealContext();
  const { status, cancelRequest, cancellation, weatherHold, problem, autoCompleteAt } = deal;
  const isSeller = deal.sellerId === userId;
  return (
    <>
      <StaleDealNotice />
      {!isSeller && status === "agreed" && <InstructionsChangeNotice field="paymentInstructions" />}
      {isSeller && (status === "agreed" || status === "paid") && (
        <InstructionsChangeNotice field="deliveryDetails" />
      )}
      {availableActions.includes("unarchiveDeal") && (
        <Notice tone="neutral" icon={Archive} message={t("deals.archivedHint")}>
          <ActionButton action="unarchiveDeal" className="mt-1" />
        </Notice>
      )}
      {availableActions.includes("completeDeal") && (
        <Notice icon={UserRoundX} message={t("deals.partyDeleted")} />
      )}
      {cancelRequest && (
        <StatementNotice
          tone="warning"
          icon={Ban}
          title={t("dealEvents.cancelRequested")}
          authorId={cancelRequest.byUserId}
          text={cancelRequest.reason}
        >
          <ActionButton action="withdrawCancel" className="mt-2" />
        </StatementNotice>
      )}
      {cancellation && (
        <StatementNotice
          tone="neutral"
          icon={Ban}
          title={t("dealEvents.cancelled")}
          authorId={cancellation.byUserId}
          text={cancellation.reason}
        />
      )}
      {isSeller && cancellation?.fromStatus === "shipped" && deal.itemIds.length > 0 && (
        <Notice message={t("deals.cancel.relist")} />
      )}
      {problem && <ProblemNotice problem={problem} />}
      {weatherHold && (
        <StatementNotice
          tone="warning"
          icon={Thermometer}
          title={t("dealEvents.weatherHoldStarted")}
          authorId={weatherHold.byUserId}
          text={weatherHold.note}
        >
          <ActionButton action="liftWeatherHold" className="mt-2" />
        </StatementNotice>
      )}
      <ShipDateProposalNotice />
      {autoCompleteAt !== undefined && (
        <Notice
          icon={Clock}
          message={t("deals.shipping.autoCompletion", {
            date: formatInstant(autoCompleteAt, "date", language),
          })}
        />
      )}
    </>
  );
}
