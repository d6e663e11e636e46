import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconDisc, Screen, Text } from "@/components/core";
import type { ImportRun } from "@/hooks/inventory/useImportRun";
import { navigateBack } from "@/utils/navigation";

export function ImportProgressScreen({ run }: { run: ImportRun }): ReactElement {
  const { t } = useTranslation();
  const { savedCount, totalCount } = run;
  const isFinished = run.phase === "finished";
  const title = t(isFinished ? "inventory.import.finished" : "inventory.import.saving");
  return (
    <Screen
      title={t("inventory.import.title")}
      footer={
        isFinished ? (
          <Button label={t("common.done")} onPress={navigateBack} />
        ) : (
          <Button variant="outlined" label={t("inventory.import.stop")} onPress={run.stopImport} />
        )
      }
    >
      <View className="items-center gap-3 px-3 py-14">
        <IconDisc
          icon={isFinished ? CircleCheck : CloudUpload}
          tone={isFinished ? "success" : "accent"}
          size={80}
        />
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {!isFinished && (
          <View
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={totalCount}
            aria-valuenow={savedCount}
            className="h-2 w-full overflow-hidden rounded-full bg-line"
          >
            <View
              className="h-full rounded-full bg-primary"
              style={{ width: `${(100 * savedCount) / totalCount}%` }}
            />
          </View>
        )}
        <Text variant="strong" color="secondary" aria-live="polite">
          {t("inventory.import.progress", { savedCount, totalCount })}
        </Text>
        {!isFinished && (
          <Text variant="detail" color="muted" className="text-center">
            {t("inventory.import.stopHint")}
          </Text>
        )}
      </View>
    </Screen>
  );
}
