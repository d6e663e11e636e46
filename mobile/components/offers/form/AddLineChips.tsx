import { DEAL_LIMITS, type InventoryItem } from "@hatchport/domain";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, FieldFrame, Notice } from "@/components/core";
import { ItemPickerSheet } from "@/components/inventory/ItemPickerSheet";
import { createItemLine, EMPTY_LINE, inferDealRole } from "@/hooks/offers/offerFormValues";
import type { OfferForm, OfferLineArray } from "@/hooks/offers/useOfferForm";
import { useProfile } from "@/hooks/useAppContext";

function AddChip(props: { label: string; onPress(): void }): ReactElement {
  return <Chip role="button" icon={Plus} isSelected={false} {...props} />;
}

interface AddLineChipsProps {
  form: OfferForm;
  lines: OfferLineArray;
  otherUserId: string;
  isFirstOffer: boolean;
}

export function AddLineChips({ form, lines, otherUserId, isFirstOffer }: AddLineChipsProps): ReactElement {
  const { t } = useTranslation();
  const { id: userId, language } = useProfile();
  const [role, currency] = useWatch({ control: form.control, name: ["role", "currency"] });
  const [pickerOwnerId, setPickerOwnerId] = useState<string>();
  const remainingCount = DEAL_LIMITS.lineCount - lines.fields.length;

  function addItems(items: InventoryItem[]): void {
    const newItems = items.filter((item) => !lines.fields.some((line) => line.itemId === item.id));
    const isCurrencyUnset =
      isFirstOffer && lines.fields.length === 0 && currency === form.formState.defaultValues?.currency;
    const offerCurrency = isCurrencyUnset ? items[0].currency : currency;
    form.setValue("currency", offerCurrency);
    form.setValue("role", inferDealRole(items[0], userId), { shouldValidate: true });
    lines.append(
      newItems.map((item) => createItemLine(item, offerCurrency, language)),
      { shouldFocus: false },
    );
  }

  if (remainingCount <= 0) return <Notice message={t("errors.offerTooManyLines")} />;
  return (
    <FieldFrame label={t("offers.add.label")}>
      <View className="flex-row flex-wrap gap-x-2">
        {role !== "buyer" && (
          <AddChip label={t("offers.add.ownItems")} onPress={() => setPickerOwnerId(userId)} />
        )}
        {role !== "seller" && (
          <AddChip label={t("offers.add.theirItems")} onPress={() => setPickerOwnerId(otherUserId)} />
        )}
        <AddChip label={t("offers.add.freeText")} onPress={() => lines.append(EMPTY_LINE)} />
        <AddChip
          label={t("offers.line.cost")}
          onPress={() => lines.append({ ...EMPTY_LINE, isCost: true })}
        />
        {pickerOwnerId && (
          <ItemPickerSheet
            ownerId={pickerOwnerId}
            maxCount={remainingCount}
            onPick={addItems}
            onClose={() => setPickerOwnerId(undefined)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
