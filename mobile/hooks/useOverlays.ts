import type { LucideIcon } from "lucide-react-native";
import { create } from "zustand";

export interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  icon?: LucideIcon;
}

export interface ToastRequest {
  message: string;
  title?: string;
  isError?: boolean;
  onPress?(): void;
}

interface OverlayState {
  dialog?: DialogRequest & { answer(isConfirmed: boolean): void };
  toast?: ToastRequest;
  /** The mounted `OverlayHost`s. Only the last one renders, because it is inside the topmost modal. */
  hostIds: string[];
}

export const useOverlays = create<OverlayState>(() => ({ hostIds: [] }));

/** Shows a dialog and resolves with whether the user confirmed. */
export function requestConfirmation(request: DialogRequest): Promise<boolean> {
  useOverlays.getState().dialog?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      useOverlays.setState({ dialog: undefined });
      resolve(isConfirmed);
    }
    useOverlays.setState({ dialog: { ...request, answer } });
  });
}

export function showToast(toast: ToastRequest): void {
  useOverlays.setState({ toast });
}

export function hideToast(): void {
  useOverlays.setState({ toast: undefined });
}
