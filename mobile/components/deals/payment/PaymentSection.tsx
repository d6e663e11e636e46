import Banknote from "lucide-react-native/icons/banknote";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPanel, Text, type TextColor } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { InstructionsBlock } from "../detail/InstructionsBlock";
import { DealSection } from "../detail/DealSection";
import { LabeledText } from "../LabeledText";
import { ProofList } from "./ProofList";

interface AmountColumnProps {
  label: string;
  amountMinor: number;
  color?: TextColor;
  testID: string;
}

function AmountColumn({ label, amountMinor, ...textProps }: AmountColumnProps): ReactElement {
  const formatMoney = useMoneyFormat();
  const { deal } = useDealContext();
  return (
    <View className="grow">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading" {...textProps}>
        {formatMoney(amountMinor, deal.currency)}
      </Text>
    </View>
  );
}

/** What is paid, due and refunded, where to pay, and the proofs. */
export function PaymentSection(): ReactElement | null {
  const { t } = useTranslation();
  const { deal } = useDealContext();
  const { paidMinor, dueMinor, refund } = deal;
  if (deal.status !== "agreed" && deal.proofCount === 0) return null;
  return (
    <DealSection icon={Banknote} title={t("deals.payment")}>
      <DetailPanel>
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <AmountColumn
            testID="paid-amount"
            label={t("dealFields.paid")}
            amountMinor={paidMinor}
            color={paidMinor > 0 ? "success" : "ink"}
          />
          {dueMinor > 0 && (
            <AmountColumn testID="due-amount" label={t("dealFields.due")} amountMinor={dueMinor} />
          )}
          {refund && (
            <AmountColumn
              testID="refund-amount"
              label={t(`refundStates.${refund.state}`)}
              amountMinor={refund.amountMinor}
            />
          )}
        </View>
        {paidMinor > 0 && dueMinor > 0 && (
          <View className="h-1.5 overflow-hidden rounded-full bg-line-strong">
            <View
              className="h-full bg-success"
              style={{ width: `${(100 * paidMinor) / deal.totalMinor}%` }}
            />
          </View>
        )}
        {refund && <LabeledText label={t("dealFields.reference")} text={refund.reference} />}
      </DetailPanel>
      {deal.status === "agreed" && <InstructionsBlock field="paymentInstructions" />}
      {deal.proofCount > 0 && <ProofList />}
    </DealSection>
  );
}
