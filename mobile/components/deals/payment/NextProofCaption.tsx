import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

/** Names the proof that the footer's buttons answer, when several are unanswered. */
export function NextProofCaption(): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { deal, proofsById } = useDealContext();
  const proof = proofsById.get(deal.pendingProofIds[0]);
  if (!proof || deal.pendingProofIds.length === 1) return null;
  const { amountMinor, currency } = proof.event.payload;
  return (
    <Text variant="label" color="secondary" className="text-center">
      {t("record.proofNumber", { number: proof.number })} · {formatMoney(amountMinor, currency)}
    </Text>
  );
}
