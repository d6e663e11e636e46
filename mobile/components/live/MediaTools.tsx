import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LocalMediaState } from "@/hooks/live/useLocalMedia";

import { ToolButton } from "./ToolButton";

export function MediaTools({ localMedia }: { localMedia: LocalMediaState }): ReactElement {
  const { t } = useTranslation();
  const { isMicrophoneEnabled, isCameraEnabled } = localMedia;
  return (
    <>
      <ToolButton
        icon={isMicrophoneEnabled ? Mic : MicOff}
        label={t("live.controls.microphone")}
        isOn={isMicrophoneEnabled}
        onPress={localMedia.toggleMicrophone}
      />
      <ToolButton
        icon={isCameraEnabled ? Video : VideoOff}
        label={t("live.controls.camera")}
        isOn={isCameraEnabled}
        onPress={localMedia.toggleCamera}
      />
      <ToolButton icon={SwitchCamera} label={t("live.controls.flip")} onPress={localMedia.flipCamera} />
    </>
  );
}
