import { isPhotoType, toMediaUrl } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import type { UploadJob } from "@/hooks/media/useUploads";

import { FileThumbnail } from "./FileThumbnail";
import { UploadStatus } from "./UploadStatus";

interface UploadCardProps {
  job: UploadJob;
  /** Defaults to the file name. */
  title?: string;
}

export function UploadCard({ job, title }: UploadCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="pending-upload"
      className="flex-row items-center gap-3 rounded-card border border-dashed border-line-strong bg-surface p-3"
    >
      <FileThumbnail url={toMediaUrl(job.paths[0])} isPhoto={isPhotoType(job.firstFile?.mime)} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {title ?? job.firstFile?.name ?? t("media.photo")}
        </Text>
        <UploadStatus job={job} />
      </View>
    </View>
  );
}
