import { CURRENCY_CODES, getCurrencyName } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField, type FieldProps } from "@/components/core";

const FREQUENT_CURRENCIES = ["EUR", "USD", "GBP", "JPY", "CAD", "CHF", "PLN", "CNY"];

const OPTIONS = [...new Set([...FREQUENT_CURRENCIES, ...CURRENCY_CODES])].map((code) => ({
  value: code,
  label: code,
  keywords: getCurrencyName(code),
}));

interface CurrencyFieldProps extends Partial<FieldProps> {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField({ label, ...props }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  return <SelectField label={label ?? t("money.currency")} options={OPTIONS} {...props} />;
}
