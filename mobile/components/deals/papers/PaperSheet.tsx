import { PAPER_KINDS, type Deal, type PaperFields } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

import { FormTextField, SelectField } from "@/components/core";
import { paperFormSchema } from "@/hooks/deals/dealFormSchemas";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { getDealFileUrl, type DealSubmission } from "@/hooks/deals/useDealSubmission";

import { ActionButton } from "../actions/ActionButton";
import type { ActionSheetProps } from "../forms/actionSheetProps";
import { ChoiceField } from "../forms/ChoiceField";
import { DealFormSheet } from "../forms/DealFormSheet";
import { FormDateField } from "../forms/FormDateField";
import { FormFileField } from "../forms/FormFileField";

const PROVIDERS = ["seller", "buyer"] as const;

/** Suggests the first kind that the checklist lacks. */
function createEmptyPaper({ papers }: Deal): PaperFields {
  const kind = PAPER_KINDS.find((candidate) => !papers.some((paper) => paper.kind === candidate)) ?? "other";
  return { kind, title: "", provider: "seller", number: "" };
}

/** Adds a paper to the checklist, or edits `props.paper`. */
export function PaperSheet(props: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deal, paper: savedPaper, onClose } = props;
  const { kind, title, provider, number, expiresOn = "" } = savedPaper ?? createEmptyPaper(deal);
  const form = useForm({
    defaultValues: { paper: { kind, title, provider, number, expiresOn }, file: null },
    resolver: zodResolver(paperFormSchema),
  });
  const { control } = form;
  const { field: kindField } = useController({
    control,
    name: "paper.kind",
    rules: { onChange: () => form.clearErrors() },
  });
  const hasOwnTitle = kindField.value === "other";

  const currentPapers = useDealContext().deal.papers;
  const isRemoved = savedPaper !== undefined && !currentPapers.some(({ id }) => id === savedPaper.id);
  useEffect(() => {
    if (isRemoved) onClose();
  }, [isRemoved, onClose]);

  function buildSubmission({ paper, file }: z.output<typeof paperFormSchema>): DealSubmission {
    const fields = { paper, ...(file && { fileUrl: getDealFileUrl(deal.id, file) }) };
    return {
      command: savedPaper
        ? { type: "updatePaper", paperId: savedPaper.id, revision: savedPaper.revision, ...fields }
        : { type: "addPaper", ...fields },
      files: file ? [file] : [],
    };
  }

  return (
    <DealFormSheet {...props} form={form} submitLabel={t("common.save")} buildSubmission={buildSubmission}>
      <SelectField
        label={t("dealFields.paper")}
        options={PAPER_KINDS.map((value) => ({ value, label: t(`paperKinds.${value}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {hasOwnTitle && <FormTextField control={control} name="paper.title" label={t("deals.papers.name")} />}
      <ChoiceField
        control={control}
        name="paper.provider"
        label={t("dealFields.provider")}
        options={PROVIDERS.map((value) => ({ value, label: t(`dealRoles.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="paper.number"
        label={t("dealFields.number")}
        hint={t("deals.papers.openHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField isOptional control={control} name="paper.expiresOn" label={t("dealFields.expiresOn")} />
      <FormFileField
        control={control}
        name="file"
        label={t(savedPaper?.file ? "deals.papers.newerFile" : "deals.papers.file")}
      />
      {savedPaper && !savedPaper.file && (
        <ActionButton action="removePaper" variant="danger" target={{ paper: savedPaper }} />
      )}
    </DealFormSheet>
  );
}
