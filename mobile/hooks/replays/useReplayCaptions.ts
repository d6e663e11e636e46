import {
  getCaptionsAt,
  hasCaptionEnded,
  MAX_CAPTIONS_PER_REQUEST,
  needsTranslation,
  type Caption,
} from "@hatchport/domain";
import { useEffect, useState } from "react";

import { CAPTION_PAGE_DURATION_MS, getCaptionPageSource } from "@/services/replays/replayService";
import type { Loadable } from "@/types/loadable";

import { useProfile } from "../useAppContext";
import { useLiveSource } from "../useLiveSource";
import { useReplayCommand } from "./useReplay";

interface ReplayCaptionState {
  visibleCaptions: Caption[];
  /** The read of the page at the playback position failed, and is being retried. */
  hasReadFailed: boolean;
  isTranslating: boolean;
  /** No further translation is requested until `retryTranslation` is called. */
  translationError: Error | null;
  retryTranslation(): void;
}

function useCaptionPage(streamId: string, pageIndex: number): Loadable<Caption[]> {
  return useLiveSource(pageIndex >= 0 ? getCaptionPageSource(streamId, pageIndex) : undefined);
}

/** Reads the captions around `positionMs`, and has those ahead of it translated if nobody has yet. */
export function useReplayCaptions(
  streamId: string,
  positionMs: number,
  shouldTranslate: boolean,
): ReplayCaptionState {
  const { language } = useProfile();
  const { mutate, isPending, error, reset } = useReplayCommand({ hasInlineError: true });
  // A caption that the engine cannot translate stays untranslated, so each is requested only once.
  const [requestedKeys] = useState(() => new Set<string>());
  const pageIndex = Math.floor(positionMs / CAPTION_PAGE_DURATION_MS);
  const previousPage = useCaptionPage(streamId, pageIndex - 1);
  const currentPage = useCaptionPage(streamId, pageIndex);
  const nextPage = useCaptionPage(streamId, pageIndex + 1);
  const captions = [previousPage, currentPage, nextPage].flatMap((page) => page.data ?? []);

  useEffect(() => {
    if (!shouldTranslate || isPending || error) return;
    const captionIds = captions
      .filter((caption) => !hasCaptionEnded(caption, positionMs) && needsTranslation(caption, language))
      .map(({ id }) => id)
      .filter((id) => !requestedKeys.has(`${language}/${id}`))
      .slice(0, MAX_CAPTIONS_PER_REQUEST);
    if (captionIds.length === 0) return;
    for (const id of captionIds) requestedKeys.add(`${language}/${id}`);
    mutate({ type: "translateCaptions", streamId, captionIds, language });
  });

  return {
    visibleCaptions: getCaptionsAt(captions, positionMs),
    hasReadFailed: currentPage.data === undefined && Boolean(currentPage.error),
    isTranslating: shouldTranslate && isPending,
    translationError: shouldTranslate ? error : null,
    retryTranslation() {
      requestedKeys.clear();
      reset();
    },
  };
}
