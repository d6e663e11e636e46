import { formatAmountInput, tryParseAmount, type RecordedProof } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { FormAmountField } from "@/components/money";
import { createAcknowledgementFormSchema } from "@/hooks/deals/dealFormSchemas";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useLanguage } from "@/hooks/useLanguage";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { getTargetProofId, type ActionSheetProps } from "../forms/actionSheetProps";
import { ChoiceField } from "../forms/ChoiceField";
import { DealFormSheet } from "../forms/DealFormSheet";
import { ProofSummary } from "./ProofSummary";

function AcknowledgementForm({ proof, ...props }: ActionSheetProps & { proof: RecordedProof }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatMoney = useMoneyFormat();
  const { currency, dueMinor } = useDealContext().deal;
  const { proofId, ...stated } = proof.event.payload;
  const form = useForm({
    defaultValues: {
      receivedMinor:
        stated.currency === currency ? formatAmountInput(stated.amountMinor, currency, language) : "",
      coverage: "part" as const,
    },
    resolver: zodResolver(createAcknowledgementFormSchema(currency, language)),
  });
  const [receivedText, coverage] = useWatch({ control: form.control, name: ["receivedMinor", "coverage"] });
  const typedMinor = tryParseAmount(receivedText, currency, language) ?? 0;
  const isBelowDue = typedMinor > 0 && typedMinor < dueMinor;
  const coversDue = dueMinor > 0 && typedMinor >= dueMinor;
  const settlesDeal = isBelowDue ? coverage === "full" : coversDue;
  return (
    <DealFormSheet
      {...props}
      form={form}
      consequence={t("deals.proof.checkAccount")}
      buildSubmission={({ receivedMinor }) => ({
        command: { type: "acknowledgeProof", proofId, receivedMinor, settlesDeal },
      })}
    >
      <ProofSummary proof={proof} />
      <FormAmountField
        control={form.control}
        name="receivedMinor"
        label={t("dealFields.received")}
        currency={currency}
      />
      {coversDue && <Notice tone="success" message={t("deals.proof.settles")} />}
      {isBelowDue && (
        <>
          <ChoiceField
            control={form.control}
            name="coverage"
            label={t("deals.proof.coverage")}
            options={[
              { value: "part", label: t("deals.proof.part") },
              { value: "full", label: t("deals.proof.full") },
            ]}
          />
          <Notice
            tone={settlesDeal ? "warning" : "info"}
            message={t(settlesDeal ? "deals.proof.waived" : "deals.proof.remainder", {
              amount: formatMoney(dueMinor - typedMinor, currency),
            })}
          />
        </>
      )}
    </DealFormSheet>
  );
}

/** The seller confirms what arrived for one proof, as a part payment or as settling the deal. */
export function AcknowledgementSheet(props: ActionSheetProps): ReactElement | null {
  const proof = useDealContext().proofsById.get(getTargetProofId(props));
  return proof ? <AcknowledgementForm {...props} proof={proof} /> : null;
}
