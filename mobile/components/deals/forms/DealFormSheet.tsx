import type { ReactElement, ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, Sheet, Text } from "@/components/core";
import { useDealSubmission, type DealSubmission } from "@/hooks/deals/useDealSubmission";

import type { ActionSheetProps } from "./actionSheetProps";

interface DealFormSheetProps<Values extends FieldValues, Output> extends ActionSheetProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** Defaults to the name of the action. */
  submitLabel?: string;
  /** Says what submitting does. It is fixed above the button, so it cannot be scrolled out of view. */
  consequence?: string;
  buildSubmission(values: Output): DealSubmission;
  /** Resolves with whether to submit the valid `values`. */
  confirmSubmission?(values: Output): Promise<boolean>;
  children: ReactNode;
}

/** The frame of a form that sends one deal command. A refusal keeps the form and its input. */
export function DealFormSheet<Values extends FieldValues, Output>({
  action,
  deal,
  form,
  submitLabel,
  consequence,
  buildSubmission,
  confirmSubmission,
  onClose,
  children,
}: DealFormSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const submission = useDealSubmission(deal.id);
  const { isDirty, errors } = useFormState({ control: form.control });
  const title = t(`deals.actions.${action}`);

  const submitForm = form.handleSubmit(async (values) => {
    if (confirmSubmission && !(await confirmSubmission(values))) return;
    submission.mutate(buildSubmission(values), { onSuccess: onClose });
  });

  const footer = (
    <>
      <ErrorNotice error={Object.keys(errors).length > 0 ? "formIncomplete" : submission.error} />
      {consequence ? (
        <Text variant="caption" color="secondary" className="text-center">
          {consequence}
        </Text>
      ) : null}
      <Button
        requiresConnection
        label={submitLabel ?? title}
        isLoading={submission.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet isOpen title={title} hasUnsavedInput={isDirty} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
