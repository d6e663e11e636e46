import type { ReactElement } from "react";
import { View } from "react-native";

import { useUploadJobs } from "@/hooks/media/useUploads";

import { UploadCard } from "./UploadCard";

/** The unfinished uploads of `subjectId`. It renders nothing when there are none. */
export function PendingUploads({ subjectId }: { subjectId: string }): ReactElement | null {
  const jobs = useUploadJobs(subjectId);
  if (jobs.length === 0) return null;
  return (
    <View className="gap-2">
      {jobs.map((job) => (
        <UploadCard key={job.id} job={job} />
      ))}
    </View>
  );
}
