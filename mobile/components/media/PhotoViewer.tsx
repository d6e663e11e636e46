import { parseMediaUrl } from "@hatchport/domain";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, OverlayHost, Text, TransparentModal } from "@/components/core";
import { useOpenStoredFile } from "@/hooks/media/useMediaFile";
import type { SwipeDirection } from "@/hooks/media/useZoomGesture";

import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoViewerProps {
  urls: string[];
  initialIndex?: number;
  label: string;
  onClose(): void;
}

/** Shows photos full screen for as long as it is mounted. */
export function PhotoViewer({ urls, initialIndex = 0, label, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openFile = useOpenStoredFile();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index] ?? "";
  const hasPrevious = index > 0;
  const hasNext = index < urls.length - 1;

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "down") onClose();
    if (direction === "left" && hasNext) setIndex(index + 1);
    if (direction === "right" && hasPrevious) setIndex(index - 1);
  }

  return (
    <TransparentModal aria-label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 bg-stage">
          <ZoomablePhoto key={url} url={url} label={label} onSwipe={handleSwipe} />
          <View className="absolute inset-x-3 mt-3 flex-row justify-between" style={{ top: insets.top }}>
            <IconButton
              icon={X}
              label={t("common.close")}
              color="on-stage"
              className="bg-stage-raised"
              onPress={onClose}
            />
            {parseMediaUrl(url) && (
              <IconButton
                icon={Share}
                label={t("media.viewer.share")}
                color="on-stage"
                className="bg-stage-raised"
                onPress={() => openFile.mutate(url)}
              />
            )}
          </View>
          {urls.length > 1 && (
            <View
              className="absolute mb-4 flex-row items-center gap-1 self-center rounded-full bg-stage-raised"
              style={{ bottom: insets.bottom }}
            >
              <IconButton
                icon={ChevronLeft}
                label={t("media.viewer.previous")}
                color="on-stage"
                isDisabled={!hasPrevious}
                onPress={() => setIndex(index - 1)}
              />
              <Text variant="label" color="on-stage" aria-live="polite">
                {index + 1} / {urls.length}
              </Text>
              <IconButton
                icon={ChevronRight}
                label={t("media.viewer.next")}
                color="on-stage"
                isDisabled={!hasNext}
                onPress={() => setIndex(index + 1)}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
      <OverlayHost />
    </TransparentModal>
  );
}
