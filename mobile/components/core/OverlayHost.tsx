import { useEffect, useId, type ReactElement } from "react";

import { useOverlays } from "@/hooks/useOverlays";

import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

/** Shows the current dialog and toast. The root and each modal mount one, as a modal covers all else. */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { dialog, toast, hostIds } = useOverlays();

  useEffect(() => {
    useOverlays.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => useOverlays.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
