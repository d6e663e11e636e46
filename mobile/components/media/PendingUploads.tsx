import { isPhotoType, toMediaUrl } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import { useUploadJobs } from "@/hooks/media/useUploads";

import { FileThumbnail } from "./FileThumbnail";
import { UploadStatus } from "./UploadStatus";

/** The unfinished uploads of an item or a deal. It renders nothing when there are none. */
export function PendingUploads({ subjectId }: { subjectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const jobs = useUploadJobs(subjectId);
  if (jobs.length === 0) return null;
  return (
    <View className="gap-2">
      {jobs.map((job) => (
        <View
          key={job.id}
          testID="pending-upload"
          className="flex-row items-center gap-3 rounded-card border border-dashed border-line-strong bg-surface p-3"
        >
          <FileThumbnail url={toMediaUrl(job.paths[0])} isPhoto={isPhotoType(job.firstFile?.mime)} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
              {job.firstFile?.name ?? t("media.photo")}
            </Text>
            <UploadStatus job={job} />
          </View>
        </View>
      ))}
    </View>
  );
}
