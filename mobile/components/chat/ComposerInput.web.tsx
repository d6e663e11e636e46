import { clsx } from "clsx";
import type { ReactElement } from "react";
import type { TextInputKeyPressEvent } from "react-native";

import { TextInput } from "@/components/core";

import type { ComposerInputProps } from "./ComposerInput";

/** Safari reports the Enter that confirms an input method only by this key code. */
const IME_KEY_CODE = 229;

export function ComposerInput({ onSend, className, ...props }: ComposerInputProps): ReactElement {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      multiline
      numberOfLines={1}
      onKeyPress={handleKeyPress}
      className={clsx(className, "[field-sizing:content]")}
      {...props}
    />
  );
}
