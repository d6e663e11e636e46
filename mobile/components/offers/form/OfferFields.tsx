import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField } from "@/components/core";
import { ChoiceField } from "@/components/deals/forms/ChoiceField";
import { CurrencyField } from "@/components/money";
import { changeLinesCurrency } from "@/hooks/offers/offerPricing";
import type { OfferForm } from "@/hooks/offers/useOfferForm";
import { useLanguage } from "@/hooks/useLanguage";

import { AddLineChips } from "./AddLineChips";
import { DepositFields } from "./DepositFields";
import { LineList } from "./LineList";
import { OfferRecipient } from "./OfferRecipient";
import { TranslatedHintField } from "./TranslatedHintField";

interface OfferFieldsProps {
  form: OfferForm;
  otherUserId: string;
  /** Only the first offer of a deal sets its currency and who sells. */
  isFirstOffer?: boolean;
}

export function OfferFields({ form, otherUserId, isFirstOffer = false }: OfferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = form;
  const lines = useFieldArray({ control, name: "terms.lines" });
  const [role, currency] = useWatch({ control, name: ["role", "currency"] });
  const hasLinkedItem = lines.fields.some((line) => line.itemId);

  function changeCurrency(nextCurrency: string): void {
    form.setValue("currency", nextCurrency, { shouldDirty: true });
    lines.replace(changeLinesCurrency(form.getValues("terms.lines"), currency, nextCurrency, language));
  }

  return (
    <>
      <View className="flex-row items-end gap-3">
        <OfferRecipient userId={otherUserId} role={role} />
        {isFirstOffer && <CurrencyField value={currency} onChange={changeCurrency} className="min-w-28" />}
      </View>
      {isFirstOffer && !hasLinkedItem && (
        <ChoiceField
          control={control}
          name="role"
          label={t("offers.role.label")}
          options={[
            { value: "buyer", label: t("offers.role.buyer") },
            { value: "seller", label: t("offers.role.seller") },
          ]}
        />
      )}
      <LineList form={form} lines={lines} currency={currency} />
      <AddLineChips form={form} lines={lines} otherUserId={otherUserId} isFirstOffer={isFirstOffer} />
      <DepositFields form={form} />
      <TranslatedHintField
        control={control}
        name="terms.shippingTerms"
        label={t("dealFields.shippingTerms")}
        placeholder={t("offers.shippingTermsPlaceholder")}
        multiline
      />
      <FormTextField
        control={control}
        name="terms.note"
        label={t("dealFields.note")}
        placeholder={t("deals.optional")}
        multiline
      />
    </>
  );
}
