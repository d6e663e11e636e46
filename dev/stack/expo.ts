import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";

import { ROOT_DIRECTORY } from "./settings";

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
