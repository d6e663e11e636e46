import { useRef } from "react";
import type { ScrollViewProps } from "react-native";

const BOTTOM_TOLERANCE = 8;

type PinningProps = Pick<ScrollViewProps, "onScroll" | "onContentSizeChange">;

/** Returns the props that keep a list at its end when a row grows, until the user scrolls up. */
export function useBottomPinning(scrollToEnd: () => void, isEnabled: boolean): PinningProps {
  const position = useRef({ isPinned: true, offset: 0, contentHeight: 0 });
  return {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const previous = position.current;
      const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y <= BOTTOM_TOLERANCE;
      // The list corrects its own offset when its content is resized; any other movement is the user's.
      const wasResized = Math.abs(contentSize.height - previous.contentHeight) > 1;
      const hasScrolledUp = !wasResized && contentOffset.y < previous.offset;
      position.current = {
        isPinned: isEnabled && (isAtEnd || (previous.isPinned && !hasScrolledUp)),
        offset: contentOffset.y,
        contentHeight: contentSize.height,
      };
    },
    onContentSizeChange(_width, height) {
      position.current.contentHeight = height;
      if (position.current.isPinned) scrollToEnd();
    },
  };
}
