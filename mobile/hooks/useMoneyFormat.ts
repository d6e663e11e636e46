import { formatMoney } from "@hatchport/domain";
import { useCallback } from "react";

import { useLanguage } from "./useLanguage";

export type MoneyFormatter = (amountMinor: number, currency: string) => string;

/** Returns `formatMoney` for the interface language. */
export function useMoneyFormat(): MoneyFormatter {
  const language = useLanguage();
  return useCallback((amountMinor, currency) => formatMoney(amountMinor, currency, language), [language]);
}
