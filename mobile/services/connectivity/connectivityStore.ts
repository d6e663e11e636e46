import { createStore, type StoreApi } from "zustand/vanilla";

export type Connectivity = StoreApi<{ isOnline: boolean }>;

export function createConnectivity(): Connectivity {
  return createStore(() => ({ isOnline: true }));
}
