import { AppError } from "@hatchport/domain";
import type { TFunction } from "i18next";

/** Returns the user-facing text for a thrown value, or for the error code that a zod schema reported. */
export function getErrorText(error: unknown, t: TFunction): string {
  const defaultValue = t("errors.unknown");
  if (typeof error === "string") return t(`errors.${error}`, { defaultValue: t("errors.invalidInput") });
  if (error instanceof AppError) return t(`errors.${error.code}`, { ...error.params, defaultValue });
  return defaultValue;
}
