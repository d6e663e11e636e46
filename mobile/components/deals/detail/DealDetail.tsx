import { getCounterpartId, getDealRole } from "@hatchport/domain";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Screen } from "@/components/core";
import { PendingUploads } from "@/components/media/PendingUploads";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useUploadJobs } from "@/hooks/media/useUploads";
import { useProfile } from "@/hooks/useAppContext";

import { ActionButtons } from "../actions/ActionButtons";
import { getFooterActions } from "../actions/actionPlacement";
import { DealMenu } from "../actions/DealMenu";
import { CounterpartLabel } from "../CounterpartLabel";
import { HistorySection } from "../history/HistorySection";
import { PapersSection } from "../papers/PapersSection";
import { NextProofCaption } from "../payment/NextProofCaption";
import { PaymentSection } from "../payment/PaymentSection";
import { ShippingSection } from "../shipping/ShippingSection";
import { DealNotices } from "./DealNotices";
import { DealSummaryCard } from "./DealSummaryCard";

/** The screen of the current deal. Each section appears only once the deal needs it. */
export function DealDetail(): ReactElement {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const { deal, availableActions } = useDealContext();
  const footerActions = getFooterActions(availableActions);
  const hasUploads = useUploadJobs(deal.id).length > 0;
  const isShippingFirst = deal.status === "paid" || deal.status === "shipped";
  const headerActions = (
    <>
      <IconButton
        icon={MessageCircle}
        color="accent"
        label={t("deals.openChat")}
        onPress={() => router.navigate(`/chat/${deal.conversationId}`)}
      />
      <DealMenu />
    </>
  );
  // Uploads are in the footer, so that an unsent proof or report is never out of view.
  const footer = (hasUploads || footerActions.length > 0) && (
    <>
      <PendingUploads subjectId={deal.id} />
      {footerActions[0] === "acknowledgeProof" && <NextProofCaption />}
      <ActionButtons actions={footerActions} hasUploads={hasUploads} />
    </>
  );
  return (
    <Screen
      background="canvas"
      title={
        <CounterpartLabel
          counterpart={deal.parties[getCounterpartId(deal, userId)]}
          ownRole={getDealRole(deal, userId)}
        />
      }
      headerActions={headerActions}
      footer={footer}
    >
      <DealNotices />
      <DealSummaryCard />
      {isShippingFirst && <ShippingSection />}
      <PaymentSection />
      {!isShippingFirst && <ShippingSection />}
      <PapersSection />
      <HistorySection />
    </Screen>
  );
}
