import { rm } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

import { FUNCTIONS_DIRECTORY, getBundleOptions, writeBundleManifest } from "./bundleOptions";

async function buildFunctions(): Promise<void> {
  const outputDirectory = path.join(FUNCTIONS_DIRECTORY, "dist");
  await rm(outputDirectory, { recursive: true, force: true });
  await writeBundleManifest(outputDirectory);
  await build({
    ...getBundleOptions(path.join(FUNCTIONS_DIRECTORY, "index.ts"), outputDirectory),
    sourcemap: true,
  });
  console.log(`Bundled the functions into ${outputDirectory}`);
}

void buildFunctions();
