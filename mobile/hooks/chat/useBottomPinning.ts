import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

const BOTTOM_TOLERANCE = 8;

interface BottomPinning extends Pick<ScrollViewProps, "onScroll" | "onContentSizeChange" | "onLayout"> {
  /** True while the user has scrolled up by more than the list's height. */
  isFarFromEnd: boolean;
}

/** Returns the handlers that keep a list at its end when it or a row is resized, until the user scrolls up. */
export function useBottomPinning(scrollToEnd: () => void, isEnabled: boolean): BottomPinning {
  const position = useRef({ isPinned: true, offset: 0, contentHeight: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  return {
    isFarFromEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const previous = position.current;
      const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      // The list corrects its own offset when its content is resized; any other movement is the user's.
      const wasResized = Math.abs(contentSize.height - previous.contentHeight) > 1;
      const hasScrolledUp = !wasResized && contentOffset.y < previous.offset;
      const isPinned =
        isEnabled && (distanceFromEnd <= BOTTOM_TOLERANCE || (previous.isPinned && !hasScrolledUp));
      position.current = { isPinned, offset: contentOffset.y, contentHeight: contentSize.height };
      setIsFarFromEnd(!isPinned && distanceFromEnd > layoutMeasurement.height);
    },
    onContentSizeChange(_width, height) {
      position.current.contentHeight = height;
      if (position.current.isPinned) scrollToEnd();
    },
    onLayout() {
      if (position.current.isPinned) scrollToEnd();
    },
  };
}
