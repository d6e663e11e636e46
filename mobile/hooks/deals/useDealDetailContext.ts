import { useTranslation } from "react-i18next";

import type { DealDetailContext } from "@/utils/dealDetails";

import { useLanguage } from "../useLanguage";
import { useDealContext } from "./useDealContext";

/** Returns what the functions of `utils/dealDetails` need to describe the current deal. */
export function useDealDetailContext(): DealDetailContext {
  return { currency: useDealContext().deal.currency, language: useLanguage(), t: useTranslation().t };
}
