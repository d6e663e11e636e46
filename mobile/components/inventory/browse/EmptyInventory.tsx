import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Turtle from "lucide-react-native/icons/turtle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, type ButtonProps } from "@/components/core";

export function EmptyInventory({ addAction }: { addAction: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Turtle}
      title={t("inventory.empty.title")}
      hint={t("inventory.empty.hint")}
      action={addAction}
      secondaryAction={{
        icon: FileSpreadsheet,
        label: t("inventory.import.title"),
        onPress: () => router.push("/import-inventory"),
      }}
    />
  );
}
