import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, FormTextField, IconButton, Text } from "@/components/core";
import { FormAmountField } from "@/components/money";
import type { OfferLineValues } from "@/hooks/offers/offerFormSchema";
import type { OfferControl } from "@/hooks/offers/useOfferForm";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { TranslatedHintField } from "./TranslatedHintField";

interface LineFieldsProps {
  control: OfferControl;
  line: OfferLineValues;
  index: number;
  currency: string;
  onRemove(index: number): void;
}

export const LineFields = memo(function LineFields({
  control,
  line,
  index,
  currency,
  onRemove,
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { itemId, isCost, listPrice, availableQuantity } = line;
  const removeButton = (
    <IconButton icon={Trash} color="muted" label={t("common.remove")} onPress={() => onRemove(index)} />
  );
  return (
    <Card testID="offer-line" className="gap-3 p-3">
      <View className="gap-1">
        {itemId ? (
          <View className="flex-row items-start">
            <Text variant="strong" className="flex-1">
              {line.description}
            </Text>
            <View className="-my-3 -mr-2">{removeButton}</View>
          </View>
        ) : (
          <TranslatedHintField
            control={control}
            name={`terms.lines.${index}.description`}
            label={t(isCost ? "offers.line.cost" : "dealFields.description")}
            placeholder={isCost ? t("offers.line.costPlaceholder") : undefined}
            trailing={removeButton}
          />
        )}
        {listPrice && (
          <Text variant="caption" color={listPrice.currency === currency ? "muted" : "warning"}>
            {t(listPrice.currency === currency ? "offers.line.listPrice" : "offers.line.foreignListPrice", {
              price: formatMoney(listPrice.amountMinor, listPrice.currency),
              currency,
            })}
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        {!isCost && (
          <FormTextField
            control={control}
            name={`terms.lines.${index}.quantity`}
            label={t("record.quantity")}
            hint={
              availableQuantity === undefined
                ? undefined
                : t("offers.line.available", { size: availableQuantity })
            }
            inputMode="numeric"
            selectTextOnFocus
            className="flex-1"
          />
        )}
        <FormAmountField
          control={control}
          name={`terms.lines.${index}.unitPriceMinor`}
          label={t(isCost ? "dealFields.amount" : "record.unitPrice")}
          currency={currency}
          className="flex-[2]"
        />
      </View>
    </Card>
  );
});
