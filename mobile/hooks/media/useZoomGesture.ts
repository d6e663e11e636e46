import type { PhotoSize } from "@hatchport/domain";
import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { constrainZoom, NO_ZOOM, zoomAroundPoint } from "./zoomGeometry";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 80;

export type SwipeDirection = "left" | "right" | "down";

interface ZoomOptions {
  frameSize: PhotoSize;
  photoSize: PhotoSize;
  /** Called for a swipe on a photo that is not zoomed in. */
  onSwipe(direction: SwipeDirection): void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch, pan and double tap for a photo that is fitted into a frame. Attach `gesture` to the frame. */
export function useZoomGesture({ frameSize, photoSize, onSwipe }: ZoomOptions): ZoomGesture {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const isSwipe = useSharedValue(false);

  function settleZoom(): void {
    "worklet";
    zoom.set(withTiming(constrainZoom(zoom.get(), photoSize, frameSize)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      isSwipe.set(false);
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(zoomAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, frameSize));
    })
    .onEnd(settleZoom);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isSwipe.set(zoom.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationX, translationY }) => {
      settleZoom();
      if (!isSwipe.get() || Math.max(Math.abs(translationX), translationY) < MIN_SWIPE_DISTANCE) return;
      const horizontalDirection = translationX < 0 ? "left" : "right";
      scheduleOnRN(onSwipe, translationY > Math.abs(translationX) ? "down" : horizontalDirection);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = zoomAroundPoint(zoom.get(), scale, { x, y }, frameSize);
      zoom.set(withTiming(constrainZoom(target, photoSize, frameSize)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle };
}
