import {
  formatAmountInput,
  getNextPaymentMinor,
  toCalendarDate,
  tryParseAmount,
  type ProofFields,
} from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField } from "@/components/core";
import { CurrencyField, FormAmountField } from "@/components/money";
import { createProofFormSchema, type ProofFormValues } from "@/hooks/deals/dealFormSchemas";
import { getDealFileUrl } from "@/hooks/deals/useDealSubmission";
import { useLanguage } from "@/hooks/useLanguage";
import type { PickedFile } from "@/types/pickedFile";

import type { ActionSheetProps } from "../forms/actionSheetProps";
import { DealFormSheet } from "../forms/DealFormSheet";
import { FormDateField } from "../forms/FormDateField";
import { FormFileField } from "../forms/FormFileField";
import { ProofMismatchNotice } from "./ProofMismatchNotice";

export function ProofSheet(props: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { deal } = props;
  const dueText = formatAmountInput(getNextPaymentMinor(deal), deal.currency, language);
  const form = useForm<ProofFormValues, unknown, ProofFields & { file: PickedFile }>({
    defaultValues: {
      file: null,
      amountMinor: dueText,
      currency: deal.currency,
      paidOn: toCalendarDate(new Date()),
      reference: "",
    },
    resolver: (values, context, options) =>
      zodResolver(createProofFormSchema(values.currency, language))(values, context, options),
  });
  const { control } = form;
  const [amountText, currency] = useWatch({ control, name: ["amountMinor", "currency"] });
  const amountMinor = tryParseAmount(amountText, currency, language);

  function changeCurrency(nextCurrency: string): void {
    form.setValue("currency", nextCurrency, { shouldDirty: true });
    // The suggested amount is in the deal's currency, and amounts are never converted.
    if (nextCurrency !== deal.currency && amountText === dueText) form.setValue("amountMinor", "");
  }

  return (
    <DealFormSheet
      {...props}
      form={form}
      submitLabel={t("deals.proof.submit")}
      consequence={t("deals.proof.permanent")}
      buildSubmission={({ file, ...proof }) => ({
        command: { type: "uploadProof", fileUrl: getDealFileUrl(deal.id, file), proof },
        files: [file],
      })}
    >
      <FormFileField
        control={control}
        name="file"
        label={t("deals.proof.file")}
        hint={t("deals.proof.fileHint")}
      />
      <View className="flex-row gap-3">
        <FormAmountField
          control={control}
          name="amountMinor"
          label={t("dealFields.amount")}
          currency={currency}
          trailing={null}
          className="flex-1"
        />
        <CurrencyField value={currency} onChange={changeCurrency} className="min-w-28" />
      </View>
      {amountMinor !== undefined && <ProofMismatchNotice isDraft proof={{ amountMinor, currency }} />}
      <FormDateField control={control} name="paidOn" label={t("dealFields.paidOn")} />
      <FormTextField
        control={control}
        name="reference"
        label={t("dealFields.reference")}
        placeholder={t("deals.optional")}
        autoCorrect={false}
      />
    </DealFormSheet>
  );
}
