import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField, InlineAction, type FieldProps } from "@/components/core";

interface FormDateFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Adds a way to empty the field, which the date pickers of phones lack. */
  isOptional?: boolean;
}

/** A `DateField` bound to react-hook-form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <>
      <DateField {...fieldProps} value={value} onChange={onChange} error={fieldState.error?.message} />
      {isOptional && value !== "" && <InlineAction label={t("common.clear")} onPress={() => onChange("")} />}
    </>
  );
}
