import { findDealText } from "@hatchport/domain";
import { useContext, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FormTextField, type TextFieldProps } from "@/components/core";
import { DealContext } from "@/hooks/deals/useDealContext";
import type { OfferControl } from "@/hooks/offers/useOfferForm";
import { useLanguage } from "@/hooks/useLanguage";

interface TranslatedHintFieldProps extends TextFieldProps {
  control: OfferControl;
  name: "terms.shippingTerms" | `terms.lines.${number}.description`;
}

/** A counter-offer starts with the other party's words. This field shows their translation as its hint. */
export function TranslatedHintField(props: TranslatedHintFieldProps): ReactElement {
  const language = useLanguage();
  const text = useWatch({ control: props.control, name: props.name });
  const translation = findDealText(useContext(DealContext)?.texts, text)?.translations[language];
  return <FormTextField {...props} hint={translation === text ? undefined : translation} />;
}
