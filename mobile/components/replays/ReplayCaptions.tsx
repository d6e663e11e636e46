import { findStageAt, needsTranslation, type Caption, type StreamHistoryEntry } from "@hatchport/domain";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CaptionArea } from "@/components/live/CaptionArea";
import { CaptionOverlay } from "@/components/live/CaptionOverlay";
import { FailedReadBanner } from "@/components/live/FailedReadBanner";
import { StageBanner } from "@/components/live/StageBanner";
import { useReplayCaptions } from "@/hooks/replays/useReplayCaptions";
import { useProfile } from "@/hooks/useAppContext";
import { getErrorText } from "@/utils/errorText";

interface ReplayCaptionsProps {
  streamId: string;
  history: StreamHistoryEntry[];
  positionMs: number;
  showOriginal: boolean;
  onShowOriginal(): void;
}

export function ReplayCaptions({
  streamId,
  history,
  positionMs,
  showOriginal,
  onShowOriginal,
}: ReplayCaptionsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const captions = useReplayCaptions(streamId, positionMs, !showOriginal);
  const hasGuests = history.some(({ stageUserIds }) => stageUserIds.length > 1);

  function getHeading(caption: Caption): string | undefined {
    if (captions.isTranslating && needsTranslation(caption, language)) return t("translation.pending");
    return hasGuests
      ? history.find(({ names }) => names[caption.speakerId])?.names[caption.speakerId]
      : undefined;
  }

  return (
    <>
      <CaptionArea stage={findStageAt(history, positionMs)}>
        {captions.visibleCaptions.map((caption) => (
          <CaptionOverlay
            key={caption.id}
            caption={caption}
            speakerName={getHeading(caption)}
            showOriginal={showOriginal}
          />
        ))}
        {captions.hasReadFailed && <FailedReadBanner icon={CaptionsOff} subject={t("live.captions.title")} />}
      </CaptionArea>
      {captions.translationError && (
        <View className="absolute inset-x-3 top-0">
          <StageBanner
            icon={Languages}
            message={t("translation.unavailable")}
            hint={getErrorText(captions.translationError, t)}
            actions={[
              { label: t("translation.showOriginal"), onPress: onShowOriginal },
              { label: t("common.retry"), isPrimary: true, onPress: captions.retryTranslation },
            ]}
          />
        </View>
      )}
    </>
  );
}
