import { clsx } from "clsx";
import type { ReactElement, Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input without a box, in the app's type and colours. */
export function TextInput({ className, ...props }: TextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeTextInput
      cursorColor={palette.accent}
      className={clsx(
        "min-w-0 flex-1 font-sans text-[16px] text-ink placeholder:text-muted web:outline-none",
        // The compiled base styles give an empty input, and so its caret, a low-contrast grey.
        "web:placeholder-shown:text-muted",
        className,
      )}
      {...props}
    />
  );
}
