import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useId, type ReactElement } from "react";
import { Platform } from "react-native";

import { useOverlays } from "@/hooks/useOverlays";

import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

function addHost(hostId: string): void {
  const { hostIds } = useOverlays.getState();
  if (!hostIds.includes(hostId)) useOverlays.setState({ hostIds: [...hostIds, hostId] });
}

function removeHost(hostId: string): void {
  useOverlays.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

/** Shows the current dialog and toast. The root and each modal mount one, as a modal covers all else. */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const navigation = useContext(NavigationContext);
  const { dialog, toast, hostIds } = useOverlays();

  useEffect(() => {
    addHost(hostId);
    return () => removeHost(hostId);
  }, [hostId]);

  // Android hides the modals of a covered screen, and with them whatever their hosts render.
  useEffect(() => {
    if (Platform.OS !== "android" || !navigation) return undefined;
    const unsubscribeFromBlur = navigation.addListener("blur", () => removeHost(hostId));
    const unsubscribeFromFocus = navigation.addListener("focus", () => addHost(hostId));
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
    };
  }, [hostId, navigation]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
