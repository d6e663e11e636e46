import {
  findUnusedColumns,
  type ImportOutcome,
  type InventorySheet,
  type PlannedRow,
} from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, TONES, type Tone } from "@/components/core";
import { useLanguage } from "@/hooks/useLanguage";

import { OUTCOME_TONES } from "./PlannedItemRow";

const OUTCOMES = Object.keys(OUTCOME_TONES) as ImportOutcome[];

function CountTile({
  label,
  rowCount,
  tone,
}: {
  label: string;
  rowCount: number;
  tone: Tone;
}): ReactElement | null {
  const language = useLanguage();
  const { fillClass, color } = TONES[tone];
  if (rowCount === 0) return null;
  return (
    <View
      accessible
      testID="import-count"
      className={clsx("min-w-[40%] flex-1 rounded-input px-3 py-2", fillClass)}
    >
      <Text variant="title" color={color}>
        {rowCount.toLocaleString(language)}
      </Text>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** Counts what the import will do, and what it will leave out. */
export function ImportSummary({ sheet, plan }: { sheet: InventorySheet; plan: PlannedRow[] }): ReactElement {
  const { t } = useTranslation();
  const skippedCount = sheet.problems.filter(({ scope }) => scope === "row").length;
  const unusedColumnCount = findUnusedColumns(sheet.columns).length;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {OUTCOMES.map((outcome) => (
          <CountTile
            key={outcome}
            label={t(`inventory.import.outcomes.${outcome}`)}
            rowCount={plan.filter((row) => row.outcome === outcome).length}
            tone={OUTCOME_TONES[outcome]}
          />
        ))}
        <CountTile label={t("inventory.import.outcomes.skipped")} rowCount={skippedCount} tone="danger" />
      </View>
      {plan.some(({ outcome }) => outcome === "protected") && (
        <Text variant="caption" color="muted">
          {t("inventory.import.protectedHint")}
        </Text>
      )}
      {unusedColumnCount > 0 && (
        <Text variant="caption" color="muted">
          {t("inventory.import.unusedColumns", { size: unusedColumnCount })}
        </Text>
      )}
    </View>
  );
}
