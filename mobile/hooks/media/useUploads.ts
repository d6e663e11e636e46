import { AppError } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

import {
  listUploadJobs,
  removeUpload,
  retryUpload,
  UPLOAD_JOBS,
  type UploadJob,
} from "@/services/media/uploadJobs";
import { getErrorText } from "@/utils/errorText";

import { usePorts } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import { useLocalQuery } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export type { UploadJob };

export function useHasMediaStore(): boolean {
  return usePorts().mediaStore !== undefined;
}

/** Returns the unfinished uploads of a conversation, item or deal, oldest first. */
export function useUploadJobs(subjectId: string): UploadJob[] {
  const { data: jobs = [] } = useLocalQuery(
    { collections: [UPLOAD_JOBS], key: ["uploadJobs"] },
    listUploadJobs,
  );
  return jobs.filter((job) => job.subjectId === subjectId);
}

export function useUploadStatusText({ status, refusal }: UploadJob): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (refusal) return getErrorText(new AppError(refusal.code, "The upload was refused", refusal.params), t);
  if (!isOnline) return t("media.upload.offline");
  return t(status === "retrying" ? "media.upload.retrying" : "media.upload.pending");
}

export function useRetryUpload(): Mutation<string> {
  return useSessionMutation(retryUpload);
}

export function useRemoveUpload(): Mutation<UploadJob> {
  return useSessionMutation(removeUpload);
}
