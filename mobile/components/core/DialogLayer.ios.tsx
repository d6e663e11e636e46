import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";

import type { DialogLayerProps } from "./DialogLayer";

/** A plain view, because on iOS a sheet that closes together with a nested `Modal` stays presented. */
export function DialogLayer({ title, onRequestClose, children }: DialogLayerProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onRequestClose} className="absolute inset-0">
      {children}
    </View>
  );
}
