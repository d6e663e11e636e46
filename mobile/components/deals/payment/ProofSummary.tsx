import { getProofStatus, type PaymentProof } from "@hatchport/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/core";
import { StoredFileRow } from "@/components/media/StoredFileRow";
import { useProfile } from "@/hooks/useAppContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { formatCalendarDate } from "@/utils/dateFormat";

import { ProofMismatchNotice } from "./ProofMismatchNotice";

/** A proof's file and what the buyer says about it, with any warning. */
export function ProofSummary({ proof }: { proof: PaymentProof }): ReactElement {
  const { t } = useTranslation();
  const { id: userId, language } = useProfile();
  const formatMoney = useMoneyFormat();
  return (
    <View className="gap-2">
      <StoredFileRow
        url={proof.fileUrl}
        title={formatMoney(proof.amountMinor, proof.currency)}
        hint={[formatCalendarDate(proof.paidOn, language), proof.reference].filter(Boolean).join("\n")}
      />
      {proof.isReused && proof.uploaderId !== userId && (
        <Notice tone="danger" icon={TriangleAlert} message={t("record.reusedFile")} />
      )}
      {getProofStatus(proof) === "pending" && <ProofMismatchNotice proof={proof} />}
    </View>
  );
}
