import { formatAmountInput, getDiscountedPrice } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Chip, SwitchRow } from "@/components/core";
import { FormDateField } from "@/components/deals/forms/FormDateField";
import { FormAmountField } from "@/components/money";
import { useRunningTotal, type OfferForm } from "@/hooks/offers/useOfferForm";
import { useLanguage } from "@/hooks/useLanguage";

const SUGGESTED_PERCENTAGES = [20, 25, 50];
const BASIS_POINTS_PER_PERCENT = 100;

export function DepositFields({ form }: { form: OfferForm }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = form;
  const deposit = useWatch({ control, name: "terms.deposit" });
  const { totalMinor, currency } = useRunningTotal(control);

  function setIsEnabled(isEnabled: boolean): void {
    form.setValue("terms.deposit.isEnabled", isEnabled, { shouldDirty: true });
    form.clearErrors("terms.deposit");
  }

  function renderSuggestion(percentage: number): ReactElement {
    const balanceMinor = getDiscountedPrice(totalMinor, percentage * BASIS_POINTS_PER_PERCENT);
    const text = formatAmountInput(totalMinor - balanceMinor, currency, language);
    return (
      <Chip
        key={percentage}
        role="button"
        label={`${percentage}%`}
        isSelected={totalMinor > 0 && deposit.amountMinor === text}
        onPress={() => form.setValue("terms.deposit.amountMinor", text, { shouldValidate: true })}
      />
    );
  }

  return (
    <Card>
      <SwitchRow
        title={t("dealFields.deposit")}
        hint={t("offers.deposit.hint")}
        value={deposit.isEnabled}
        onChange={setIsEnabled}
      />
      {deposit.isEnabled && (
        <View className="gap-3 px-3 pb-3">
          <View className="flex-row gap-2">{SUGGESTED_PERCENTAGES.map(renderSuggestion)}</View>
          <FormAmountField
            control={control}
            name="terms.deposit.amountMinor"
            label={t("offers.deposit.amount")}
            currency={currency}
          />
          <FormDateField
            control={control}
            name="terms.deposit.balanceDueOn"
            label={t("dealFields.balanceDueOn")}
          />
        </View>
      )}
    </Card>
  );
}
