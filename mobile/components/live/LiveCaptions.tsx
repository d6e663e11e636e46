import type { Stream } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useVisibleCaptions } from "@/hooks/live/useVisibleCaptions";
import { useSession } from "@/hooks/useAppContext";

import { CaptionOverlay } from "./CaptionOverlay";

export function LiveCaptions({
  stream,
  showOriginal,
}: {
  stream: Stream;
  showOriginal: boolean;
}): ReactElement {
  const { userId } = useSession();
  const captions = useVisibleCaptions(stream.id);
  const hasGuests = stream.stageUserIds.length > 1;
  // In thirds, captions at the bottom would hide the guests' small tiles.
  const hasGuestRow = hasGuests && stream.layout === "thirds";
  return (
    <View
      className={clsx(
        "pointer-events-none absolute inset-x-3 gap-1 pb-2",
        hasGuestRow ? "bottom-1/3" : "bottom-0",
      )}
    >
      {captions.map((caption) => (
        <CaptionOverlay
          key={caption.id}
          caption={caption}
          speakerName={hasGuests ? stream.stageNames[caption.speakerId] : undefined}
          showOriginal={showOriginal || caption.speakerId === userId}
        />
      ))}
    </View>
  );
}
