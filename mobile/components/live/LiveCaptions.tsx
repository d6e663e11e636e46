import type { Stream } from "@hatchport/domain";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useVisibleCaptions } from "@/hooks/live/useVisibleCaptions";
import { useSession } from "@/hooks/useAppContext";

import { CaptionArea } from "./CaptionArea";
import { CaptionOverlay } from "./CaptionOverlay";
import { FailedReadBanner } from "./FailedReadBanner";

export function LiveCaptions({
  stream,
  showOriginal,
}: {
  stream: Stream;
  showOriginal: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { data: captions = [], error } = useVisibleCaptions(stream.id);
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
      {error && <FailedReadBanner icon={CaptionsOff} subject={t("live.captions.title")} />}
    </CaptionArea>
  );
}
