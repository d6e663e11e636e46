import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, MenuSheet } from "@/components/core";
import { useExportInventory } from "@/hooks/inventory/useSheetFiles";

export function InventoryMenu(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const exportInventory = useExportInventory();
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("inventory.menu")}
        isDisabled={exportInventory.isPending}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={t("inventory.menu")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: FileSpreadsheet,
            title: t("inventory.import.title"),
            hint: t("inventory.import.hint"),
            onPress: () => router.push("/import-inventory"),
          },
          {
            icon: Download,
            title: t("inventory.export.title"),
            hint: t("inventory.export.hint"),
            onPress: () => exportInventory.mutate(),
          },
        ]}
      />
    </>
  );
}
