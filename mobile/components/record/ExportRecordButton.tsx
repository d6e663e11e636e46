import type { Deal } from "@hatchport/domain";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/core";
import { useExportRecord } from "@/hooks/record/useExportRecord";

export function ExportRecordButton({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation();
  const exportRecord = useExportRecord();
  return (
    <Button
      requiresConnection
      variant="outlined"
      icon={FileDown}
      label={t("record.export")}
      isLoading={exportRecord.isPending}
      onPress={() => exportRecord.mutate(deal)}
    />
  );
}
