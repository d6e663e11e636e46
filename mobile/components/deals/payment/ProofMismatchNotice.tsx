import { getExpectedPaymentMinor, isProofMismatch, type ProofFields } from "@hatchport/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface ProofMismatchNoticeProps {
  proof: Pick<ProofFields, "amountMinor" | "currency">;
  isDraft?: boolean;
}

export function ProofMismatchNotice({ proof, isDraft }: ProofMismatchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { deal } = useDealContext();
  if (deal.status !== "agreed" || !isProofMismatch(deal, proof)) return null;
  const expectedMinor = getExpectedPaymentMinor(deal, proof);
  const amount = formatMoney(expectedMinor, deal.currency);
  const title = expectedMinor < deal.dueMinor ? t("dealFields.deposit") : undefined;
  const message = t(isDraft ? "deals.proof.draftMismatch" : "deals.proof.mismatch", { amount });
  return <Notice tone="warning" icon={TriangleAlert} title={title} message={message} />;
}
