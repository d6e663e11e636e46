import { getProofStatus, type PaymentProof, type ProofStatus } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LoadableView, Spinner, StatusPill, Text, type Tone } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useProofs } from "@/hooks/deals/useDealSources";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { buildDealDetails } from "@/utils/dealDetails";

import { ActionButton } from "../actions/ActionButton";
import { DetailList } from "../DetailList";
import { ProofSummary } from "./ProofSummary";

const STATUS_TONES: Record<ProofStatus, Tone> = { pending: "warning", acknowledged: "success", rejected: "danger" };

function ProofEntry({ proof, position }: { proof: PaymentProof; position: number }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { deal } = useDealContext();
  const { receivedMinor, rejectionReason } = proof;
  const status = getProofStatus(proof);
  const isReceivedAsStated = proof.currency === deal.currency && receivedMinor === proof.amountMinor;
  const received = receivedMinor && !isReceivedAsStated ? formatMoney(receivedMinor, deal.currency) : undefined;
  // The footer answers the oldest proof, so these buttons are needed only when there is a choice.
  const hasOwnButtons = status === "pending" && deal.pendingProofIds.length > 1;
  return (
    <View testID="proof" className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" color="secondary" className="shrink">
          {t("record.proofNumber", { number: position })}
        </Text>
        <StatusPill label={t(`proofStatus.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <ProofSummary proof={proof} />
      <DetailList details={buildDealDetails({ received, reason: rejectionReason }, t)} />
      {hasOwnButtons && (
        <>
          <ActionButton action="acknowledgeProof" target={{ proofId: proof.id }} />
          <ActionButton action="rejectProof" target={{ proofId: proof.id }} variant="text" />
        </>
      )}
    </View>
  );
}

export function ProofList({ dealId }: { dealId: string }): ReactElement {
  return (
    <LoadableView state={useProofs(dealId)} skeleton={<Spinner />}>
      {(proofs) => proofs.map((proof, index) => <ProofEntry key={proof.id} proof={proof} position={index + 1} />)}
    </LoadableView>
  );
}
