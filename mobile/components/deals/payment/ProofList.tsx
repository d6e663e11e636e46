import { getProofStatus, type ProofStatus, type RecordedProof } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusPill, Text, type Tone } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { buildDealDetails } from "@/utils/dealDetails";

import { ActionButton } from "../actions/ActionButton";
import { DealLogView } from "../DealLogView";
import { DetailList } from "../DetailList";
import { ProofSummary } from "./ProofSummary";

const STATUS_TONES: Record<ProofStatus, Tone> = {
  pending: "warning",
  acknowledged: "success",
  rejected: "danger",
};

function ProofEntry({ proof }: { proof: RecordedProof }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { deal } = useDealContext();
  const { number, event, answer } = proof;
  const { proofId, amountMinor, currency } = event.payload;
  const rejectionReason = answer?.type === "proofRejected" ? answer.payload.reason : undefined;
  const receivedMinor = answer?.type === "proofRejected" ? undefined : answer?.payload.receivedMinor;
  const status = getProofStatus(proof);
  const isReceivedAsStated = currency === deal.currency && receivedMinor === amountMinor;
  const received =
    receivedMinor && !isReceivedAsStated ? formatMoney(receivedMinor, deal.currency) : undefined;
  // The footer answers the oldest proof, so these buttons are needed only when there is a choice.
  const hasOwnButtons = status === "pending" && deal.pendingProofIds.length > 1;
  return (
    <View testID="proof" className="gap-2 border-t border-line pt-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" color="secondary" className="shrink">
          {t("record.proofNumber", { number })}
        </Text>
        <StatusPill label={t(`proofStatus.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <ProofSummary proof={proof} />
      <DetailList details={buildDealDetails({ received, reason: rejectionReason }, t)} />
      {hasOwnButtons && (
        <>
          <ActionButton action="acknowledgeProof" target={{ proofId }} />
          <ActionButton action="rejectProof" target={{ proofId }} variant="text" />
        </>
      )}
    </View>
  );
}

export function ProofList(): ReactElement {
  const { proofsById } = useDealContext();
  return (
    <DealLogView>
      {() => [...proofsById].map(([proofId, proof]) => <ProofEntry key={proofId} proof={proof} />)}
    </DealLogView>
  );
}
