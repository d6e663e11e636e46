import "./environment";

import { startBackend } from "@hatchport/dev/stack/backend";
import { DEV_SERVER_URL, EMULATOR_ENVIRONMENT } from "@hatchport/dev/stack/settings";

export function isResponding(url: string) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/** Starts the test backend, unless one already runs on the test ports. Returns the function that stops it. */
export async function startTestBackend(functionsEntry?: string) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  if (await isResponding(`${DEV_SERVER_URL}/health`)) return async () => {};
  return startBackend({ functionsEntry });
}

/** Vitest's global setup. */
export default () => startTestBackend();
