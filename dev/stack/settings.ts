import { readFileSync } from "node:fs";
import path from "node:path";

import { getStackPorts, PROJECT_ID } from "../addresses";

/** Bundled functions run from another directory, so they inherit the root from the environment. */
export const ROOT_DIRECTORY = process.env.HATCHPORT_ROOT ?? path.resolve(__dirname, "../..");

export const PORT_OFFSET = Number(process.env.HATCHPORT_PORT_OFFSET ?? 0);
export const PORTS = getStackPorts(PORT_OFFSET);
export const LOOPBACK_HOST = "127.0.0.1";
export const DEV_SERVER_URL = `http://${LOOPBACK_HOST}:${PORTS.devServer}`;

/** Generated configuration, bundled functions and logs of this stack. */
export const RUNTIME_DIRECTORY = path.join(ROOT_DIRECTORY, ".runtime", `stack-${PORT_OFFSET}`);
/** Everything that survives a restart: the emulators' export, uploaded files and recordings. */
export const DATA_DIRECTORY = path.join(RUNTIME_DIRECTORY, "data");
export const SERVER_SECRET_FILE = path.join(RUNTIME_DIRECTORY, "server-secret");

/** Points the Admin SDK of this process and its children at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  HATCHPORT_ROOT: ROOT_DIRECTORY,
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.tasks}`,
  METADATA_SERVER_DETECTION: "none",
};

/** Returns the bearer token with which the functions call the dev server. */
export function readServerSecret(): string {
  return readFileSync(SERVER_SECRET_FILE, "utf8");
}
