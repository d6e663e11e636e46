import type { ReactElement } from "react";
import { KeyboardAvoidingView, Platform, type ViewProps } from "react-native";

import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";

interface KeyboardAvoiderProps extends ViewProps {
  /** The safe-area padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset?: number;
}

/** Keeps `children` above the keyboard. Its parent must start at the top of the window. */
export function KeyboardAvoider({ bottomInset = 0, ...props }: KeyboardAvoiderProps): ReactElement {
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      // Android's `keyboardDidHide` subtracts the system bars from `screenY`, which would leave that much padding.
      {...Platform.select({ android: { enabled: isKeyboardOpen } })}
      {...props}
    />
  );
}
