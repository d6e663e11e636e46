import {
  dealLongTextSchema,
  dealShortTextSchema,
  type Deal,
  type DealAction,
  type DealCommandBody,
} from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ParseKeys } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { FormTextField } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { getTargetProofId, type ActionSheetProps, type OpenedAction } from "./actionSheetProps";
import { DealFormSheet } from "./DealFormSheet";

interface TextForm {
  labelKey: ParseKeys;
  consequenceKey: ParseKeys;
  submitLabelKey?: ParseKeys;
  isRequired?: boolean;
  isSingleLine?: boolean;
  /** Turns off autocorrection, which would alter account numbers and addresses. */
  isVerbatim?: boolean;
  getInitialText?(deal: Deal): string | undefined;
  buildCommand(text: string, openedAction: OpenedAction): DealCommandBody<DealAction>;
}

const TEXT_FORMS = {
  setPaymentInstructions: {
    labelKey: "deals.paymentInstructions.title",
    consequenceKey: "deals.paymentInstructions.hint",
    submitLabelKey: "common.save",
    isRequired: true,
    isVerbatim: true,
    getInitialText: (deal) => deal.paymentInstructions?.text,
    buildCommand: (text) => ({ type: "setPaymentInstructions", text }),
  },
  setDeliveryDetails: {
    labelKey: "deals.deliveryDetails.title",
    consequenceKey: "deals.deliveryDetails.hint",
    submitLabelKey: "common.save",
    isRequired: true,
    isVerbatim: true,
    getInitialText: (deal) => deal.deliveryDetails?.text,
    buildCommand: (text) => ({ type: "setDeliveryDetails", text }),
  },
  rejectProof: {
    labelKey: "dealFields.reason",
    consequenceKey: "deals.proof.rejectHint",
    submitLabelKey: "chat.send",
    isRequired: true,
    buildCommand: (reason, opened) => ({ type: "rejectProof", proofId: getTargetProofId(opened), reason }),
  },
  holdForWeather: {
    labelKey: "dealFields.note",
    consequenceKey: "deals.shipping.weatherHint",
    buildCommand: (note) => ({ type: "holdForWeather", note }),
  },
  cancelDeal: {
    labelKey: "dealFields.reason",
    consequenceKey: "deals.cancel.consequence",
    buildCommand: (reason) => ({ type: "cancelDeal", reason }),
  },
  requestCancel: {
    labelKey: "dealFields.reason",
    consequenceKey: "deals.cancel.requestHint",
    buildCommand: (reason) => ({ type: "requestCancel", reason }),
  },
  markRefundSent: {
    labelKey: "dealFields.reference",
    consequenceKey: "deals.cancel.refundHint",
    isSingleLine: true,
    isVerbatim: true,
    buildCommand: (reference) => ({ type: "markRefundSent", reference }),
  },
} satisfies Partial<Record<DealAction, TextForm>>;

interface TextActionSheetProps extends ActionSheetProps {
  /** Shown above the field. */
  children?: ReactNode;
  /** Shown below the field while it is empty. `setText` fills the field without submitting it. */
  renderSuggestion?(setText: (text: string) => void): ReactNode;
}

/** The form of every action whose only input is one text. */
export function TextActionSheet({
  children,
  renderSuggestion,
  ...props
}: TextActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { action, deal } = props;
  const textForm: TextForm = TEXT_FORMS[action as keyof typeof TEXT_FORMS];
  const { isRequired, isSingleLine, submitLabelKey } = textForm;
  const textSchema = isSingleLine ? dealShortTextSchema : dealLongTextSchema;
  const form = useForm({
    defaultValues: { text: textForm.getInitialText?.(deal) ?? "" },
    resolver: zodResolver(z.object({ text: isRequired ? textSchema.min(1, "required") : textSchema })),
  });
  const isEmpty = useWatch({ control: form.control, name: "text" }) === "";

  function setText(text: string): void {
    form.setValue("text", text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <DealFormSheet
      {...props}
      form={form}
      submitLabel={submitLabelKey && t(submitLabelKey)}
      consequence={t(textForm.consequenceKey, { paid: formatMoney(deal.paidMinor, deal.currency) })}
      buildSubmission={({ text }) => ({ command: textForm.buildCommand(text, props) })}
    >
      {children}
      <FormTextField
        control={form.control}
        name="text"
        label={t(textForm.labelKey)}
        placeholder={isRequired ? undefined : t("deals.optional")}
        multiline={!isSingleLine}
        autoCorrect={!textForm.isVerbatim}
      />
      {isEmpty && renderSuggestion?.(setText)}
    </DealFormSheet>
  );
}
