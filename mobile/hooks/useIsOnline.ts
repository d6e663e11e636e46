import { useStore } from "zustand";

import { deviceConnectivity } from "@/services/connectivity/deviceConnectivity";

export function useIsOnline(): boolean {
  return useStore(deviceConnectivity, (state) => state.isOnline);
}
