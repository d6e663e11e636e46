import { MAX_ITEM_PHOTOS, MAX_SHEET_ROWS, type SheetProblem } from "@hatchport/domain";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusPill, Text } from "@/components/core";

export function getProblemText({ code, rowNumber }: SheetProblem, t: TFunction): string {
  return t(`inventory.problems.${code}`, { rowNumber, maxRows: MAX_SHEET_ROWS, maxPhotos: MAX_ITEM_PHOTOS });
}

export function ProblemRow({ problem }: { problem: SheetProblem }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, header, value, scope } = problem;
  const cellText = [header, value].filter(Boolean).join(": ");
  return (
    <View testID="import-problem" className="mx-gutter gap-1 border-b border-field py-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="strong">{t("inventory.import.row", { rowNumber })}</Text>
        {scope === "row" ? (
          <StatusPill tone="danger" label={t("inventory.import.rowSkipped")} />
        ) : (
          <StatusPill tone="warning" label={t("inventory.import.valueSkipped")} />
        )}
      </View>
      {cellText !== "" && (
        <Text variant="label" color="secondary" numberOfLines={2}>
          {cellText}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {getProblemText(problem, t)}
      </Text>
    </View>
  );
}
