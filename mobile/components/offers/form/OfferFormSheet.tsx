import { useEffect, type ReactElement, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, Sheet } from "@/components/core";
import { useDealCommand, type DealCommandInput } from "@/hooks/deals/useDealCommand";
import type { ParsedOffer } from "@/hooks/offers/offerFormSchema";
import { useRunningTotal, type OfferControl, type OfferForm } from "@/hooks/offers/useOfferForm";
import { useModalDismissal } from "@/hooks/useModalDismissal";

import { TotalRow } from "../TotalRow";

function RunningTotal({ control }: { control: OfferControl }): ReactElement {
  return <TotalRow {...useRunningTotal(control)} />;
}

interface OfferFormSheetProps {
  title: string;
  form: OfferForm;
  buildCommand(offer: ParsedOffer): DealCommandInput;
  isLoading?: boolean;
  onSent?(dealId: string): void;
  onClose(): void;
  children: ReactNode;
}

/** The frame of an offer form: the running total, the send button and any refusal. */
export function OfferFormSheet({
  title,
  form,
  buildCommand,
  isLoading,
  onSent,
  onClose,
  children,
}: OfferFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const command = useDealCommand({ hasInlineError: true });
  const { isDismissing, runAfterDismissal, handleDismiss } = useModalDismissal();
  const { isDirty, errors } = useFormState({ control: form.control });
  const linesError = errors.terms?.lines?.root ?? errors.terms?.lines;
  // An invalid field can be scrolled out of view, so the footer reports it too.
  const formErrorCode = linesError?.message ?? (errors.role || errors.terms ? "formIncomplete" : undefined);

  // A refusal describes the terms that were sent, so the next edit clears it.
  const { isError: isRefused, reset: clearRefusal } = command;
  useEffect(
    () => (isRefused ? form.subscribe({ formState: { values: true }, callback: clearRefusal }) : undefined),
    [form, isRefused, clearRefusal],
  );

  const sendOffer = form.handleSubmit((offer) =>
    command.mutate(buildCommand(offer), {
      onSuccess(dealId) {
        runAfterDismissal(() => {
          onClose();
          onSent?.(dealId);
        });
      },
    }),
  );

  const footer = !isLoading && (
    <>
      <ErrorNotice error={formErrorCode ?? command.error} />
      <RunningTotal control={form.control} />
      <Button requiresConnection label={t("offers.send")} isLoading={command.isPending} onPress={sendOffer} />
    </>
  );
  return (
    <Sheet
      isOpen={!isDismissing}
      onDismiss={handleDismiss}
      title={title}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}
