import { mkdir, mkdtemp } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";
import { FUNCTIONS_DIRECTORY, getBundleOptions } from "@hatchport/functions/scripts/bundleOptions";
import { build } from "esbuild";

/** Bundles the production functions into a new directory, which the caller removes. */
export async function createFunctionsBundle() {
  // The bundle resolves the engine package from the repository's node_modules.
  const parentDirectory = path.join(ROOT_DIRECTORY, ".runtime");
  await mkdir(parentDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(parentDirectory, "bundle-"));
  await build(getBundleOptions(path.join(FUNCTIONS_DIRECTORY, "index.ts"), directory));
  return {
    directory,
    workerFile: path.join(directory, "bergamot.worker.js"),
    modelsDirectory: path.join(directory, "models"),
  };
}
