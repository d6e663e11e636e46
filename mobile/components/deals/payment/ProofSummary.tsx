import type { RecordedProof } from "@hatchport/domain";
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
export function ProofSummary({ proof }: { proof: RecordedProof }): ReactElement {
  const { t } = useTranslation();
  const { id: userId, language } = useProfile();
  const formatMoney = useMoneyFormat();
  const { payload, actorId } = proof.event;
  return (
    <View className="gap-2">
      <StoredFileRow
        url={payload.file.url}
        title={formatMoney(payload.amountMinor, payload.currency)}
        hint={[formatCalendarDate(payload.paidOn, language), payload.reference].filter(Boolean).join("\n")}
      />
      {payload.isReused && actorId !== userId && (
        <Notice tone="danger" icon={TriangleAlert} message={t("record.reusedFile")} />
      )}
      {!proof.answer && <ProofMismatchNotice proof={payload} />}
    </View>
  );
}
