import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore } from "zustand/vanilla";

import { captureDeviceMedia } from "@/services/live/deviceCapture";
import type { LocalStageMedia, StageTransport } from "@/types/stageTransport";
import { getErrorText } from "@/utils/errorText";

import { showToast } from "../useOverlays";

export interface LocalMediaState {
  /** Undefined while the devices are opening, and after a failure. */
  media?: LocalStageMedia;
  error?: Error;
  isMicrophoneEnabled: boolean;
  isCameraEnabled: boolean;
  toggleMicrophone(): void;
  toggleCamera(): void;
  flipCamera(): void;
  retry(): void;
}

/** Carries the camera that was chosen in the preview into the room. */
const cameraPreference = createStore(() => ({ isFlipped: false }));

async function capturePreferredCamera(transport: StageTransport): Promise<LocalStageMedia> {
  const media = await captureDeviceMedia(transport);
  if (cameraPreference.getState().isFlipped) {
    await media.flipCamera().catch(() => cameraPreference.setState({ isFlipped: false }));
  }
  return media;
}

/** Holds the camera and microphone while `isEnabled`. */
export function useLocalMedia(transport: StageTransport, isEnabled: boolean): LocalMediaState {
  const { t } = useTranslation();
  const [{ media, error }, setCapture] = useState<Pick<LocalMediaState, "media" | "error">>({});
  const [attemptCount, setAttemptCount] = useState(0);
  const [isMicrophoneEnabled, setIsMicrophoneEnabled] = useState(true);
  const [isCameraEnabled, setIsCameraEnabled] = useState(true);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    const capture: Promise<Pick<LocalMediaState, "media" | "error">> = capturePreferredCamera(transport).then(
      (captured) => ({ media: captured }),
      (captureError: Error) => ({ error: captureError }),
    );
    void capture.then((result) => isCurrent && setCapture(result));
    return () => {
      isCurrent = false;
      setCapture({});
      void capture.then((result) => result.media?.stop());
    };
  }, [transport, isEnabled, attemptCount]);

  useEffect(() => media?.setMicrophoneEnabled(isMicrophoneEnabled), [media, isMicrophoneEnabled]);
  useEffect(() => media?.setCameraEnabled(isCameraEnabled), [media, isCameraEnabled]);

  return {
    media,
    error,
    isMicrophoneEnabled,
    isCameraEnabled,
    toggleMicrophone: () => setIsMicrophoneEnabled(!isMicrophoneEnabled),
    toggleCamera: () => setIsCameraEnabled(!isCameraEnabled),
    flipCamera() {
      media?.flipCamera().then(
        () => cameraPreference.setState(({ isFlipped }) => ({ isFlipped: !isFlipped })),
        (flipError) => showToast({ message: getErrorText(flipError, t), isError: true }),
      );
    },
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
