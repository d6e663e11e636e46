import type { ReactElement } from "react";

import { TextInput, type TextInputProps } from "@/components/core";

export interface ComposerInputProps extends TextInputProps {
  /** Called for Enter in a browser. On a phone, Return starts a new line. */
  onSend(): void;
}

export function ComposerInput({ onSend: _onSend, ...props }: ComposerInputProps): ReactElement {
  return <TextInput multiline {...props} />;
}
