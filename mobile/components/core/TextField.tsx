import { clsx } from "clsx";
import { useState, type ReactElement, type ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { FieldFrame, getFieldBoxClass, type FieldProps } from "./FieldFrame";
import { TextInput, type TextInputProps } from "./TextInput";

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className={getFieldBoxClass(Boolean(error), isFocused)}>
        <TextInput
          // iOS scrolls a form to its focused multiline input only if that input does not scroll itself.
          scrollEnabled={false}
          aria-label={label}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={clsx("px-4 py-3", inputProps.multiline && "min-h-24")}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
