import { BYTES_PER_MEGABYTE, MAX_SHEET_BYTES, MAX_SHEET_ROWS } from "@hatchport/domain";
import Eye from "lucide-react-native/icons/eye";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Lock from "lucide-react-native/icons/lock";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorNotice, IconDisc, Screen, Text } from "@/components/core";

const ASSURANCES = [
  { name: "preview", icon: Eye },
  { name: "repeat", icon: RefreshCw },
  { name: "privacy", icon: Lock },
] as const;

interface ChooseSheetScreenProps {
  isLoading: boolean;
  error: Error | null;
  onChoose(): void;
}

export function ChooseSheetScreen({ isLoading, error, onChoose }: ChooseSheetScreenProps): ReactElement {
  const { t } = useTranslation();
  const limits = { maxRows: MAX_SHEET_ROWS, megabytes: MAX_SHEET_BYTES / BYTES_PER_MEGABYTE };
  return (
    <Screen title={t("inventory.import.title")}>
      <View className="items-center gap-3 rounded-card border-2 border-dashed border-line-strong bg-canvas p-6">
        <IconDisc icon={FileSpreadsheet} size={64} />
        <Text variant="heading" className="text-center">
          {t("inventory.import.hint")}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {t("inventory.import.limits", limits)}
        </Text>
        <Button
          label={t("inventory.import.choose")}
          isLoading={isLoading}
          onPress={onChoose}
          className="mt-1 min-w-48"
        />
      </View>
      <ErrorNotice error={error} />
      {ASSURANCES.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconDisc icon={icon} tone="neutral" />
          <Text variant="detail" color="secondary" className="flex-1">
            {t(`inventory.import.assurances.${name}`)}
          </Text>
        </View>
      ))}
    </Screen>
  );
}
