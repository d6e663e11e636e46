import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Chip, FieldFrame, type FieldProps, type SelectOption } from "@/components/core";

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  options: SelectOption<string>[];
  onChange?(): void;
}

/** A group of radio chips bound to react-hook-form. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { onChange } });
  return (
    <FieldFrame {...fieldProps} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-x-2">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
