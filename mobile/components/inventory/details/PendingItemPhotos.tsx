import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { UploadCard } from "@/components/media/UploadCard";
import { useUploadJobs } from "@/hooks/media/useUploads";

/** Queued photos share one card, so that the item stays in view. Each refused photo has its own. */
export function PendingItemPhotos({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const jobs = useUploadJobs(itemId);
  if (jobs.length === 0) return null;
  const refusedJobs = jobs.filter(({ status }) => status === "refused");
  const queuedJobs = jobs.filter(({ status }) => status !== "refused");
  const shownJob = queuedJobs.find(({ status }) => status === "retrying") ?? queuedJobs.at(0);
  return (
    <View className="gap-2">
      {shownJob && (
        <UploadCard job={shownJob} title={`${t("inventory.photosPending")} · ${queuedJobs.length}`} />
      )}
      {refusedJobs.map((job) => (
        <UploadCard key={job.id} job={job} />
      ))}
    </View>
  );
}
