import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch, type UseFieldArrayReturn, type UseFormReturn } from "react-hook-form";

import { useLanguage } from "../useLanguage";
import { createOfferFormSchema, type OfferFormValues, type ParsedOffer } from "./offerFormSchema";
import { getRunningTotal } from "./offerPricing";

export type OfferForm = UseFormReturn<OfferFormValues, unknown, ParsedOffer>;
export type OfferControl = OfferForm["control"];
export type OfferLineArray = UseFieldArrayReturn<OfferFormValues, "terms.lines">;

export function useOfferForm(defaultValues: OfferFormValues): OfferForm {
  const language = useLanguage();
  return useForm<OfferFormValues, unknown, ParsedOffer>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createOfferFormSchema(values.currency, language))(values, context, options),
  });
}

export function useRunningTotal(control: OfferControl): { totalMinor: number; currency: string } {
  const [lines, currency] = useWatch({ control, name: ["terms.lines", "currency"] });
  return { totalMinor: getRunningTotal(lines, currency, useLanguage()), currency };
}
