import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineAction, Text } from "@/components/core";
import {
  useRemoveUpload,
  useRetryUpload,
  useUploadStatusText,
  type UploadJob,
} from "@/hooks/media/useUploads";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requestConfirmation } from "@/hooks/useOverlays";

/** The state of one upload job, with the actions that it allows. */
export function UploadStatus({ job, className }: { job: UploadJob; className?: string }): ReactElement {
  const { t } = useTranslation();
  const statusText = useUploadStatusText(job);
  const retry = useRetryUpload();
  const remove = useRemoveUpload();
  const canRetry = useIsOnline() && job.status !== "pending";
  // An item already points at its photo, so that upload is cancelled by removing the photo in the editor.
  const canRemove = job.kind !== "itemPhoto";

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("media.upload.deleteTitle"),
      message: t("media.upload.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(job);
  }

  return (
    <View className={clsx("flex-row flex-wrap items-center gap-x-4 gap-y-1.5", className)}>
      <Text aria-live="polite" variant="caption" color={job.status === "refused" ? "danger" : "muted"}>
        {statusText}
      </Text>
      <View className="flex-row gap-4">
        {canRetry && <InlineAction label={t("common.retry")} onPress={() => retry.mutate(job.id)} />}
        {canRemove && <InlineAction label={t("common.delete")} color="secondary" onPress={confirmRemoval} />}
      </View>
    </View>
  );
}
