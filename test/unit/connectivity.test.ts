import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { expect, onTestFinished, test, vi } from "vitest";

import { deviceConnectivity, monitorConnectivity } from "@/services/connectivity/deviceConnectivity";

vi.mock("expo-network", () => ({
  addNetworkStateListener: vi.fn(() => ({ remove() {} })),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
vi.mock("react-native", () => ({ AppState: { addEventListener: vi.fn(() => ({ remove() {} })) } }));

test("a stale offline event is corrected when the app returns to the foreground", async () => {
  vi.useFakeTimers();
  onTestFinished(monitorConnectivity());
  await vi.advanceTimersByTimeAsync(0);
  const [emitNetworkState] = vi.mocked(addNetworkStateListener).mock.calls[0];
  const [, emitAppState] = vi.mocked(AppState.addEventListener).mock.calls[0];
  emitNetworkState({ isConnected: false });
  expect(deviceConnectivity.getState().isOnline).toBe(false);

  emitAppState("active");
  await vi.advanceTimersByTimeAsync(0);

  expect(deviceConnectivity.getState().isOnline).toBe(true);
});
