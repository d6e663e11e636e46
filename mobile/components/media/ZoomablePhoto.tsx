import type { PhotoSize } from "@hatchport/domain";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { Icon, Spinner, Text } from "@/components/core";
import { usePhotoSource } from "@/hooks/media/useMediaFile";
import { useZoomGesture, type SwipeDirection } from "@/hooks/media/useZoomGesture";

interface ZoomablePhotoProps {
  url: string;
  label: string;
  onSwipe(direction: SwipeDirection): void;
}

/** One photo that fills the window. */
export function ZoomablePhoto({ url, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { uri, failure, reportError } = usePhotoSource(url);
  const { width, height } = useWindowDimensions();
  const [photoSize, setPhotoSize] = useState<PhotoSize>({ width, height });
  const { gesture, animatedStyle } = useZoomGesture({ frameSize: { width, height }, photoSize, onSwipe });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 items-center justify-center gap-3 overflow-hidden">
        {uri && (
          <Animated.View testID="zoomable-photo" style={[StyleSheet.absoluteFill, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              draggable={false}
              onLoad={({ source }) => setPhotoSize({ width: source.width, height: source.height })}
              onError={reportError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
        {!uri && !failure && <Spinner color="on-stage" />}
        {failure && (
          <>
            <Icon icon={ImageOff} color="on-stage-muted" size={40} />
            <Text color="on-stage-muted" className="px-10 text-center">
              {t(`media.viewer.${failure}`)}
            </Text>
          </>
        )}
      </View>
    </GestureDetector>
  );
}
