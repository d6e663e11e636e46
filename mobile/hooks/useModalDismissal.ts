import { useState } from "react";
import { Platform } from "react-native";

interface ModalDismissal {
  /** While true, the modal must be hidden but stay mounted. */
  isDismissing: boolean;
  runAfterDismissal(action: () => void): void;
  /** The modal's `onDismiss`. */
  handleDismiss(): void;
}

/** Defers an action on iOS, which ignores presenting or dismissing a modal while another is being dismissed. */
export function useModalDismissal(): ModalDismissal {
  const [deferredAction, setDeferredAction] = useState<() => void>();
  return {
    isDismissing: deferredAction !== undefined,
    runAfterDismissal(action) {
      if (Platform.OS === "ios") setDeferredAction(() => action);
      else action();
    },
    handleDismiss() {
      setDeferredAction(undefined);
      deferredAction?.();
    },
  };
}
