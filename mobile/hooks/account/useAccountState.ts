import { useEffect } from "react";
import { useStore } from "zustand";

import { accountStore, monitorAccount, type AccountState } from "@/services/account/accountStore";
import { monitorConnectivity } from "@/services/connectivity/deviceConnectivity";

import { usePorts } from "../useAppContext";

/** Starts following connectivity and sign-in. Only the root navigator calls it. */
export function useAccountState(): AccountState {
  const ports = usePorts();
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorAccount(ports), [ports]);
  return useStore(accountStore);
}
