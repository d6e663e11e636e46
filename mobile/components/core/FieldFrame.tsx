import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorText } from "@/utils/errorText";

import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  /** An error code from a zod schema, or an `AppError`. */
  error?: string | Error;
  className?: string;
}

/** Returns the classes of the filled box that every input sits in. */
export function getFieldBoxClass(hasError: boolean, isFocused = false): string {
  const borderClass = isFocused ? "border-secondary" : "border-field";
  return clsx(
    "min-h-12 flex-row items-center rounded-input border bg-field",
    hasError ? "border-danger" : borderClass,
  );
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx("gap-1.5", className)}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {getErrorText(error, t)}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
