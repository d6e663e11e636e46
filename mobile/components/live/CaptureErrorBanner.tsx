import { AppError } from "@hatchport/domain";
import CameraOff from "lucide-react-native/icons/camera-off";
import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LocalMediaState } from "@/hooks/live/useLocalMedia";
import { useOpenSettings } from "@/hooks/live/useOpenSettings";
import { getErrorText } from "@/utils/errorText";

import { StageBanner } from "./StageBanner";

/** Says why the camera or microphone did not open. It renders nothing without an error. */
export function CaptureErrorBanner({ localMedia }: { localMedia: LocalMediaState }): ReactElement | null {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const { error } = localMedia;
  if (!error) return null;
  return (
    <StageBanner
      icon={error instanceof AppError && error.code === "microphoneDenied" ? MicOff : CameraOff}
      message={getErrorText(error, t)}
      actions={[
        { label: t("common.retry"), onPress: localMedia.retry },
        { label: t("common.openSettings"), onPress: openSettings, isPrimary: true },
      ]}
    />
  );
}
