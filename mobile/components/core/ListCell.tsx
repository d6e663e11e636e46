import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/**
 * The `CellRendererComponent` of every FlashList. React Native Web calls an `onLayout` that it captured one
 * task earlier, and FlashList throws if the list has since become shorter than that handler's row index.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latestOnLayout.current?.(event)} />;
}
