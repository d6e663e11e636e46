import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

import type { Unsubscribe } from "../sync/listen";
import { createConnectivity } from "./connectivityStore";

const OFFLINE_RECHECK_INTERVAL_MS = 5000;

export const deviceConnectivity = createConnectivity();

function applyNetworkState({ isConnected }: NetworkState): void {
  const isOnline = isConnected !== false;
  if (isOnline !== deviceConnectivity.getState().isOnline) deviceConnectivity.setState({ isOnline });
}

async function refreshNetworkState(): Promise<void> {
  applyNetworkState(await getNetworkStateAsync());
}

/** An "offline" event can be stale, so the state is read again in the foreground and while offline. */
export function monitorConnectivity(): Unsubscribe {
  void refreshNetworkState();
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") void refreshNetworkState();
  });
  const recheckTimer = setInterval(() => {
    if (!deviceConnectivity.getState().isOnline) void refreshNetworkState();
  }, OFFLINE_RECHECK_INTERVAL_MS);
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(recheckTimer);
  };
}
