import type { ReactElement, ReactNode } from "react";

import { TransparentModal } from "./TransparentModal";

export interface DialogLayerProps {
  title: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the window. The modal handles Android's back button, and focus and Escape in a browser. */
export function DialogLayer({ title, ...props }: DialogLayerProps): ReactElement {
  return <TransparentModal animationType="none" aria-label={title} {...props} />;
}
