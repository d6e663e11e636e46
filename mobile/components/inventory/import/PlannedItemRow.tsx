import type { ImportOutcome, PlannedRow } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusPill, Text, type Tone } from "@/components/core";
import { useItemTexts } from "@/hooks/inventory/useItemTexts";
import { useLanguage } from "@/hooks/useLanguage";
import { formatCalendarDate } from "@/utils/dateFormat";

export const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  created: "success",
  updated: "info",
  unchanged: "neutral",
  protected: "warning",
};

/** One sheet row as it was understood. */
export function PlannedItemRow({ row: { item, rowNumber, outcome } }: { row: PlannedRow }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, price, stock } = useItemTexts(item);
  const details = [
    t("inventory.import.row", { rowNumber }),
    item.animalId,
    item.title && item.species,
    item.sex !== "unknown" && t(`inventory.sex.${item.sex}`),
    item.hatchDate && formatCalendarDate(item.hatchDate, language),
  ];
  const state =
    item.quantity === 0 ? t("inventory.status.sold") : !item.listed && t("inventory.status.unlisted");
  return (
    <View testID="import-row" className="mx-gutter gap-0.5 border-b border-field py-3">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <StatusPill tone={OUTCOME_TONES[outcome]} label={t(`inventory.import.outcomes.${outcome}`)} />
      </View>
      <Text variant="caption" color="muted">
        {details.filter(Boolean).join(" · ")}
      </Text>
      <Text variant="label" color="secondary">
        {[price, stock, state].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
