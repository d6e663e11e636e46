import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/core";
import { useParsedSheet } from "@/hooks/inventory/useImportPreview";
import { useImportRun } from "@/hooks/inventory/useImportRun";
import type { SheetFile } from "@/services/inventory/sheetFiles";

import { ImportPreviewScreen } from "./ImportPreviewScreen";
import { ImportProgressScreen } from "./ImportProgressScreen";
import { getProblemText } from "./ProblemRow";

interface SheetImportProps {
  file: SheetFile;
  onChooseAnother(): void;
}

/** Takes one file from preview to saved. */
export function SheetImport({ file, onChooseAnother }: SheetImportProps): ReactElement {
  const { t } = useTranslation();
  const parsed = useParsedSheet(file.text);
  const run = useImportRun();
  const fileProblem = parsed.sheet.problems.find(({ scope }) => scope === "file");
  if (run.phase !== "idle") return <ImportProgressScreen run={run} />;
  if (!fileProblem) return <ImportPreviewScreen fileName={file.name} parsed={parsed} run={run} />;
  return (
    <Screen title={file.name}>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t("inventory.import.unreadable")}
        hint={getProblemText(fileProblem, t)}
        action={{ label: t("inventory.import.choose"), onPress: onChooseAnother }}
      />
    </Screen>
  );
}
