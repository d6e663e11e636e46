import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/core";
import { FileUploadBox } from "@/components/media/FileUploadBox";

interface FormFileFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `FileUploadBox` bound to react-hook-form, which needs null instead of undefined for an emptied field. */
export function FormFileField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFileFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FileUploadBox
      {...fieldProps}
      value={field.value ?? undefined}
      onChange={(file) => field.onChange(file ?? null)}
      error={fieldState.error?.message}
    />
  );
}
