import { randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { getBundleOptions, writeBundleManifest } from "@hatchport/functions/scripts/bundleOptions";
import { context } from "esbuild";

import { startDevServer } from "../server";
import { startEmulators } from "./emulators";
import { assertPortFree, assertProgramsInstalled } from "./prerequisites";
import {
  DATA_DIRECTORY,
  EMULATOR_ENVIRONMENT,
  LOOPBACK_HOST,
  PORTS,
  ROOT_DIRECTORY,
  RUNTIME_DIRECTORY,
  SERVER_SECRET_FILE,
} from "./settings";
import { startSweeps } from "./sweeps";

export interface BackendOptions {
  host?: string;
  /** Keeps data between runs. Without it the backend starts empty. */
  shouldPersist?: boolean;
  /** An `index.ts` that exports the functions to run. */
  functionsEntry?: string;
}

/** Starts the emulators, the functions and the dev server, and returns the function that stops them. */
export async function startBackend({
  host = LOOPBACK_HOST,
  shouldPersist = false,
  functionsEntry = path.join(ROOT_DIRECTORY, "dev/functions/index.ts"),
}: BackendOptions = {}): Promise<() => Promise<void>> {
  assertProgramsInstalled();
  for (const [name, port] of Object.entries(PORTS)) {
    if (name !== "expo") await assertPortFree(name, port, host);
  }

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  if (!shouldPersist) await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await writeFile(SERVER_SECRET_FILE, randomUUID(), { mode: 0o600 });

  const functionsDirectory = path.join(RUNTIME_DIRECTORY, "functions");
  await writeBundleManifest(functionsDirectory);
  const bundler = await context(getBundleOptions(functionsEntry, functionsDirectory));
  await bundler.rebuild();
  await bundler.watch();

  const stopEmulators = await startEmulators(host, shouldPersist);
  const stopDevServer = await startDevServer(host);
  const stopSweeps = startSweeps();
  return async () => {
    stopSweeps();
    await Promise.all([bundler.dispose(), stopEmulators(), stopDevServer()]);
  };
}
