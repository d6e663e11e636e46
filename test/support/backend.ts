import "./environment";

import { startBackend } from "@hatchport/dev/stack/backend";
import { DEV_SERVER_URL, EMULATOR_ENVIRONMENT } from "@hatchport/dev/stack/settings";

import { assertQueriesAreIndexed } from "./indexes";

export function isResponding(url: string) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/**
 * Starts the test backend, unless one already runs on the test ports. Returns the function that stops it,
 * which fails the run if any query of the app or the functions needed an undeclared index.
 */
export async function startTestBackend(functionsEntry?: string) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  if (await isResponding(`${DEV_SERVER_URL}/health`)) return async () => {};
  const stopBackend = await startBackend({ functionsEntry });
  return () => assertQueriesAreIndexed().finally(stopBackend);
}

/** Vitest's global setup. */
export default () => startTestBackend();
