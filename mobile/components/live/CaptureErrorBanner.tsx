import CameraOff from "lucide-react-native/icons/camera-off";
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
  if (!localMedia.error) return null;
  return (
    <StageBanner
      icon={CameraOff}
      message={getErrorText(localMedia.error, t)}
      actions={[
        { label: t("common.retry"), onPress: localMedia.retry },
        { label: t("common.openSettings"), onPress: openSettings, isPrimary: true },
      ]}
    />
  );
}
