import type { Caption } from "@hatchport/domain";
import { useEffect, useState } from "react";

import { listenToNewCaptions } from "@/services/live/captionService";
import type { Loadable } from "@/types/loadable";

import { useSession } from "../useAppContext";

const CAPTION_DISPLAY_MS = 7000;
const MAX_VISIBLE_CAPTIONS = 2;

/** Returns the latest captions, oldest first. Each disappears a fixed time after it arrived. */
export function useVisibleCaptions(streamId: string): Loadable<Caption[]> {
  const session = useSession();
  const [visibleCaptions, setVisibleCaptions] = useState<Caption[]>([]);
  const [error, setError] = useState<Error>();

  useEffect(() => {
    const hideTimes = new Map<string, number>();
    let current: Caption[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function showCaptions(received: Caption[]): void {
      const now = Date.now();
      const getHideTime = ({ id }: Caption): number => hideTimes.get(id) ?? now + CAPTION_DISPLAY_MS;
      received.forEach((caption) => hideTimes.set(caption.id, getHideTime(caption)));
      const captionsById = new Map([...current, ...received].map((caption) => [caption.id, caption]));
      current = [...captionsById.values()]
        .filter((caption) => getHideTime(caption) > now)
        .sort((first, second) => first.at - second.at)
        .slice(-MAX_VISIBLE_CAPTIONS);
      setVisibleCaptions(current);
      clearTimeout(timer);
      if (current.length > 0) timer = setTimeout(() => showCaptions([]), getHideTime(current[0]) - now);
    }

    function receiveCaptions(received: Caption[]): void {
      setError(undefined);
      showCaptions(received);
    }

    const unsubscribe = listenToNewCaptions(session, streamId, receiveCaptions, setError);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [session, streamId]);

  return { data: visibleCaptions, error };
}
