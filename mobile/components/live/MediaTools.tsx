import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LocalMediaState } from "@/hooks/live/useLocalMedia";

import { ToolButton } from "./ToolButton";

/** After a failed capture both switches are off, and turning one on retries the capture. */
export function MediaTools({ localMedia }: { localMedia: LocalMediaState }): ReactElement {
  const { t } = useTranslation();
  const isMicrophoneEnabled = localMedia.isMicrophoneEnabled && !localMedia.error;
  const isCameraEnabled = localMedia.isCameraEnabled && !localMedia.error;
  return (
    <>
      <ToolButton
        icon={isMicrophoneEnabled ? Mic : MicOff}
        label={t("live.controls.microphone")}
        isOn={isMicrophoneEnabled}
        onPress={localMedia.error ? localMedia.retry : localMedia.toggleMicrophone}
      />
      <ToolButton
        icon={isCameraEnabled ? Video : VideoOff}
        label={t("live.controls.camera")}
        isOn={isCameraEnabled}
        onPress={localMedia.error ? localMedia.retry : localMedia.toggleCamera}
      />
      <ToolButton icon={SwitchCamera} label={t("live.controls.flip")} onPress={localMedia.flipCamera} />
    </>
  );
}
