import { parseMediaUrl } from "@hatchport/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { openFileExternally } from "@/services/files";
import { loadMediaFile, loadStoredFile } from "@/services/media/loadMediaFile";
import type { DeviceFile } from "@/types/mediaStore";

import { useSession } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const RELOAD_INTERVAL_STEP_MS = 3000;

interface MediaFileState {
  file?: DeviceFile;
  hasFailed: boolean;
}

/** Loads the file at a store URL. A failed load is repeated, as its owner may still be uploading it. */
export function useMediaFile(url: string | undefined): MediaFileState {
  const session = useSession();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ["mediaFile", url],
    queryFn: url ? () => loadMediaFile(session, url) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && state.errorUpdateCount * RELOAD_INTERVAL_STEP_MS,
  });
  return { file: data, hasFailed: !data && errorUpdateCount > 0 };
}

interface PhotoSource {
  /** Undefined while the photo loads, and after a failure. */
  uri?: string;
  failure?: "unavailable" | "undecodable";
  /** The image view's `onError`. */
  reportError(): void;
}

/** Resolves a store URL or a web address to something that an image view can display. */
export function usePhotoSource(url: string | undefined): PhotoSource {
  const isStoreUrl = url !== undefined && parseMediaUrl(url) !== undefined;
  const { file, hasFailed } = useMediaFile(isStoreUrl ? url : undefined);
  // A photo that failed is tried again when the connection changes.
  const attemptKey = `${useIsOnline()} ${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const reportError = (): void => setFailedAttemptKey(attemptKey);

  if (hasFailed) return { failure: "unavailable", reportError };
  if (failedAttemptKey === attemptKey) return { failure: file ? "undecodable" : "unavailable", reportError };
  return { uri: isStoreUrl ? file?.uri : url, reportError };
}

/** Opens the file at a store URL outside the app. */
export function useOpenStoredFile(): Mutation<string> {
  return useSessionMutation(async (session, url) => {
    const { uri, mime } = await loadStoredFile(session, url);
    await openFileExternally(uri, mime);
  });
}
