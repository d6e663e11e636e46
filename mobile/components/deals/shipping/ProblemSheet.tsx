import { DEAL_LIMITS, PROBLEM_KINDS } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/core";
import { PhotoGridField } from "@/components/media/PhotoGridField";
import { problemFormSchema } from "@/hooks/deals/dealFormSchemas";
import { getDealFileUrl } from "@/hooks/deals/useDealSubmission";

import type { ActionSheetProps } from "../forms/actionSheetProps";
import { ChoiceField } from "../forms/ChoiceField";
import { DealFormSheet } from "../forms/DealFormSheet";

export function ProblemSheet(props: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { kind: undefined, description: "", photos: [] },
    resolver: zodResolver(problemFormSchema),
  });
  const { value, onChange } = useController({ control: form.control, name: "photos" }).field;
  return (
    <DealFormSheet
      {...props}
      form={form}
      submitLabel={t("deals.problem.submit")}
      consequence={t("deals.problem.hint")}
      buildSubmission={({ photos, ...problem }) => ({
        command: {
          type: "reportProblem",
          ...problem,
          photoUrls: photos.map((photo) => getDealFileUrl(props.deal.id, photo)),
        },
        files: photos,
      })}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label={t("deals.problem.kind")}
        options={PROBLEM_KINDS.map((kind) => ({ value: kind, label: t(`problemKinds.${kind}`) }))}
      />
      <PhotoGridField
        label={t("deals.problem.photos")}
        value={value}
        onChange={onChange}
        maxCount={DEAL_LIMITS.problemPhotoCount}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t("dealFields.description")}
        placeholder={t("deals.optional")}
        multiline
      />
    </DealFormSheet>
  );
}
