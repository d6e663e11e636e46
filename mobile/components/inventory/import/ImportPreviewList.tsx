import type { PlannedRow, SheetColumn, SheetProblem } from "@hatchport/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, List } from "@/components/core";
import type { ParsedSheet } from "@/hooks/inventory/useImportPreview";

import { ColumnRow } from "./ColumnRow";
import { ImportQuestions } from "./ImportQuestions";
import { ImportSummary } from "./ImportSummary";
import { PlannedItemRow } from "./PlannedItemRow";
import { ProblemRow } from "./ProblemRow";

const SECTIONS = ["animals", "problems", "columns"] as const;

type Section = (typeof SECTIONS)[number];
type PreviewEntry = { id: string } & (
  { row: PlannedRow } | { problem: SheetProblem } | { column: SheetColumn }
);

/** The summary and questions of an import, above its animals, problems or columns. */
export function ImportPreviewList({
  parsed,
  plan,
}: {
  parsed: ParsedSheet;
  plan: PlannedRow[];
}): ReactElement {
  const { t } = useTranslation();
  const { sheet, options } = parsed;
  const [section, setSection] = useState<Section>(() =>
    sheet.columns.some(({ field }) => field === "species") ? "animals" : "columns",
  );
  const entries = useMemo(
    (): Record<Section, PreviewEntry[]> => ({
      animals: plan.map((row) => ({ id: row.id, row })),
      problems: sheet.problems.map((problem, index) => ({ id: `problem-${index}`, problem })),
      columns: sheet.columns
        .filter(({ sample }) => sample !== "")
        .map((column) => ({ id: `column-${column.index}`, column })),
    }),
    [plan, sheet],
  );
  const filledSections = SECTIONS.filter((name) => entries[name].length > 0);
  const visibleSection = filledSections.includes(section) ? section : (filledSections[0] ?? section);

  function renderEntry({ item: entry }: { item: PreviewEntry }): ReactElement {
    if ("row" in entry) return <PlannedItemRow row={entry.row} />;
    if ("problem" in entry) return <ProblemRow problem={entry.problem} />;
    return <ColumnRow column={entry.column} parsed={parsed} />;
  }

  const header = (
    <>
      <View className="gap-4 px-gutter pb-3 pt-gutter">
        <ImportSummary sheet={sheet} plan={plan} />
        <ImportQuestions parsed={parsed} />
      </View>
      <ChipRow>
        {filledSections.map((name) => (
          <Chip
            key={name}
            label={`${t(`inventory.import.sections.${name}`)} · ${entries[name].length.toLocaleString(options.locale)}`}
            isSelected={name === visibleSection}
            onPress={() => setSection(name)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <List
      data={entries[visibleSection]}
      renderItem={renderEntry}
      getItemType={() => visibleSection}
      ListHeaderComponent={header}
    />
  );
}
