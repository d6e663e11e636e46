import type { InventoryItem } from "@hatchport/domain";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, FormTextField, SwitchRow } from "@/components/core";
import { CurrencyField, FormAmountField } from "@/components/money";
import type { ItemFormControl } from "@/hooks/inventory/useItemForm";

interface SaleFieldsProps {
  control: ItemFormControl;
  storedItem?: InventoryItem;
}

/** The price, stock and visibility of an item. */
export function SaleFields({ control, storedItem }: SaleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currency = useController({ control, name: "currency" }).field;
  const listed = useController({ control, name: "listed" }).field;
  const { quantity = 0, reservedQuantity = 0 } = storedItem ?? {};
  return (
    <>
      <View className="flex-row gap-3">
        <FormAmountField
          control={control}
          name="priceMinor"
          label={t("inventory.fields.price")}
          currency={currency.value}
          trailing={null}
          className="flex-1"
        />
        <CurrencyField value={currency.value} onChange={currency.onChange} className="w-28" />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="quantity"
          label={t("inventory.fields.quantity")}
          hint={
            reservedQuantity > 0 ? t("inventory.partlyReserved", { reservedQuantity, quantity }) : undefined
          }
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="groupSize"
          label={t("inventory.fields.groupSize")}
          hint={t("inventory.editor.groupSizeHint")}
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <Card>
        <SwitchRow
          icon={Eye}
          title={t("inventory.fields.listed")}
          hint={t("inventory.editor.listedHint")}
          value={listed.value}
          onChange={listed.onChange}
        />
      </Card>
    </>
  );
}
