import type { Stream, StreamRole } from "@hatchport/domain";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { OfflineBanner } from "@/components/core";
import type { LocalMediaState } from "@/hooks/live/useLocalMedia";
import type { StageConnection } from "@/hooks/live/useStageConnection";
import { getErrorText } from "@/utils/errorText";

import { CaptureErrorBanner } from "./CaptureErrorBanner";
import { CollapsibleBanner } from "./CollapsibleBanner";
import { RequestBanner } from "./RequestBanner";
import { SpeechCaptioner } from "./SpeechCaptioner";
import { ViewerBanner } from "./ViewerBanner";

interface RoomBannersProps {
  stream: Stream;
  role: StreamRole;
  localMedia: LocalMediaState;
  connection: StageConnection;
}

/** Everything in the room that needs the user's attention. A tap beside the banners closes the keyboard. */
export function RoomBanners({ stream, role, localMedia, connection }: RoomBannersProps): ReactElement {
  const { t } = useTranslation();
  // A muted speaker must not be captioned: the recognizer has its own access to the microphone.
  const isSpeaking = localMedia.media !== undefined && localMedia.isMicrophoneEnabled;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="gap-1 px-1.5 py-0.5"
    >
      <OfflineBanner className="rounded-full" />
      {connection.error && (
        <CollapsibleBanner
          icon={VideoOff}
          message={getErrorText(connection.error, t)}
          actions={[{ label: t("common.retry"), isPrimary: true, onPress: connection.retry }]}
        />
      )}
      <CaptureErrorBanner localMedia={localMedia} />
      {role === "host" && <RequestBanner stream={stream} />}
      {role === "viewer" && <ViewerBanner stream={stream} />}
      {isSpeaking && <SpeechCaptioner stream={stream} />}
    </ScrollView>
  );
}
