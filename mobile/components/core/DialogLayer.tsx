import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

export interface DialogLayerProps {
  title: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the window. `Modal` handles Android's back button, and focus and Escape in a browser. */
export function DialogLayer({ title, ...props }: DialogLayerProps): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} {...props} />;
}
