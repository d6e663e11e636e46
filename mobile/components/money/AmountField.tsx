import { formatMoney, tryParseAmount } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { Text, TextField, type TextFieldProps } from "@/components/core";
import { useLanguage } from "@/hooks/useLanguage";

interface AmountFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the text as it was typed, and shows the parsed amount below it when that reads differently. */
export function AmountField({ currency, value = "", hint, ...props }: AmountFieldProps): ReactElement {
  const language = useLanguage();
  const amountMinor = tryParseAmount(value, currency, language);
  const parsedText = amountMinor === undefined ? undefined : formatMoney(amountMinor, currency, language);
  const isReformatted = parsedText !== undefined && parsedText.replace(currency, "").trim() !== value;
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      value={value}
      hint={isReformatted ? parsedText : hint}
      trailing={
        <Text variant="label" color="muted" className="pr-3">
          {currency}
        </Text>
      }
      {...props}
    />
  );
}

interface FormAmountFieldProps<Values extends FieldValues, Output> extends AmountFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `AmountField` bound to react-hook-form. Validate its text with `createAmountSchema`. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormAmountFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const binding = { ref: field.ref, value: field.value, onChangeText: field.onChange, onBlur: field.onBlur };
  return <AmountField {...binding} error={fieldState.error?.message} {...props} />;
}
