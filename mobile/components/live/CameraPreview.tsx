import SwitchCamera from "lucide-react-native/icons/switch-camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Spinner, Text } from "@/components/core";
import type { LocalMediaState } from "@/hooks/live/useLocalMedia";
import type { StageTransport } from "@/types/stageTransport";

import { CaptureErrorBanner } from "./CaptureErrorBanner";

interface CameraPreviewProps {
  transport: StageTransport;
  localMedia: LocalMediaState;
}

export function CameraPreview({ transport, localMedia }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { media, error } = localMedia;
  return (
    <View
      testID="camera-preview"
      className="min-h-[304px] justify-center overflow-hidden rounded-card bg-stage p-3"
    >
      {!media && !error && <Spinner color="on-stage" />}
      <CaptureErrorBanner localMedia={localMedia} />
      {media && (
        <View className="absolute inset-0">
          <transport.VideoView media={media} isLocal />
          <View className="absolute left-3 top-3 rounded-full bg-black/60 px-3 py-1">
            <Text variant="label" color="on-stage">
              {t("live.form.preview")}
            </Text>
          </View>
          <IconButton
            icon={SwitchCamera}
            label={t("live.controls.flipCamera")}
            color="on-stage"
            onPress={localMedia.flipCamera}
            className="absolute bottom-3 right-3 bg-black/60"
          />
        </View>
      )}
    </View>
  );
}
