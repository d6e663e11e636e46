import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, LoadableView, Screen } from "@/components/core";
import { useImportPlan, type ParsedSheet } from "@/hooks/inventory/useImportPreview";
import type { ImportRun } from "@/hooks/inventory/useImportRun";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

import { ImportPreviewList } from "./ImportPreviewList";

interface ImportPreviewScreenProps {
  fileName: string;
  parsed: ParsedSheet;
  run: ImportRun;
}

/** Shows what an import would do. Nothing is saved until the user confirms. */
export function ImportPreviewScreen({ fileName, parsed, run }: ImportPreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const { sheet, options, isStale } = parsed;
  const plan = useImportPlan(sheet.rows);
  const writes = plan.data?.flatMap((row) => row.write ?? []) ?? [];
  const needsDateOrder = sheet.dateQuestion !== undefined && !options.dateOrder;
  useDiscardGuard(options.mapping !== undefined);

  function getSubmitLabel(): string {
    if (needsDateOrder) return t("inventory.import.answerFirst");
    return writes.length > 0
      ? t("inventory.import.submit", { count: writes.length })
      : t("inventory.import.nothing");
  }

  return (
    <Screen
      layout="list"
      title={fileName}
      footer={
        plan.data && (
          <>
            <ErrorNotice error={run.error} />
            <Button
              requiresConnection
              label={getSubmitLabel()}
              isDisabled={needsDateOrder || writes.length === 0}
              isLoading={isStale}
              onPress={() => run.startImport(writes)}
            />
          </>
        )
      }
    >
      <LoadableView state={plan}>{(rows) => <ImportPreviewList parsed={parsed} plan={rows} />}</LoadableView>
    </Screen>
  );
}
