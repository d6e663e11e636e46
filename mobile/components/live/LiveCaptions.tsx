import type { Stream } from "@hatchport/domain";
import type { ReactElement } from "react";

import { useVisibleCaptions } from "@/hooks/live/useVisibleCaptions";
import { useSession } from "@/hooks/useAppContext";

import { CaptionArea } from "./CaptionArea";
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
  return (
    <CaptionArea stage={stream}>
      {captions.map((caption, index) => (
        <CaptionOverlay
          key={caption.id}
          caption={caption}
          speakerName={
            hasGuests && caption.speakerId !== captions[index - 1]?.speakerId
              ? stream.stageNames[caption.speakerId]
              : undefined
          }
          showOriginal={showOriginal || caption.speakerId === userId}
        />
      ))}
    </CaptionArea>
  );
}
