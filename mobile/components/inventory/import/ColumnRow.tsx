import { assignColumn, SHEET_FIELDS, type SheetColumn, type SheetField } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/core";
import type { ParsedSheet } from "@/hooks/inventory/useImportPreview";

const MAX_SAMPLE_LENGTH = 40;

/** Lets the user choose the field that one column fills. */
export function ColumnRow({ column, parsed }: { column: SheetColumn; parsed: ParsedSheet }): ReactElement {
  const { t } = useTranslation();
  const { index, header, isPrivate } = column;
  const fields: SheetField[] = isPrivate ? ["privateNote"] : SHEET_FIELDS;
  const sample = column.sample.replace(/\s+/g, " ").slice(0, MAX_SAMPLE_LENGTH);
  return (
    <SelectField
      label={header || t("inventory.import.column", { position: index + 1 })}
      hint={sample && t("inventory.import.sample", { sample })}
      options={[
        { value: "" as const, label: t("inventory.import.notImported") },
        ...fields.map((field) => ({ value: field, label: t(`inventory.fields.${field}`) })),
      ]}
      value={column.field ?? ""}
      onChange={(field) =>
        parsed.changeOptions({ mapping: assignColumn(parsed.options.mapping ?? {}, index, field || null) })
      }
      className="mx-gutter py-2"
    />
  );
}
