import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { StartupError } from "./prerequisites";
import { PORTS, ROOT_DIRECTORY } from "./settings";

const READY_POLL_INTERVAL_MS = 250;

/** Runs the Expo CLI on the dev entry. NativeWind reads its Tailwind config from the working directory. */
export function spawnExpo(
  commandArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: path.join(ROOT_DIRECTORY, "dev"),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...environment,
    },
  });
}

export async function waitUntilExpoResponds(expo: ChildProcess): Promise<void> {
  while (expo.exitCode === null && expo.signalCode === null) {
    const response = await fetch(`http://localhost:${PORTS.expo}/status`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(READY_POLL_INTERVAL_MS);
  }
  throw new StartupError("Expo stopped before it was ready.");
}
