import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { BuildOptions } from "esbuild";

import manifest from "../package.json";

export const FUNCTIONS_DIRECTORY = path.resolve(__dirname, "..");

/** Packages that the platform installs. Everything else is bundled. */
const EXTERNAL_PACKAGES = ["@browsermt/bergamot-translator", "firebase-admin", "firebase-functions"] as const;

/** Bundles `entryFile` as `index.js`, and each `*.worker.ts` as its own file beside it. */
export function getBundleOptions(entryFile: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryFile, path.join(FUNCTIONS_DIRECTORY, "translation/**/*.worker.ts")],
    entryNames: "[name]",
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    target: "node20",
    external: [...EXTERNAL_PACKAGES],
    logLevel: "error",
  };
}

/** Writes the `package.json` that makes `outputDirectory` installable on its own. */
export async function writeBundleManifest(outputDirectory: string): Promise<void> {
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, manifest.dependencies[name]]),
  );
  const bundleManifest = {
    name: "hatchport-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(bundleManifest, null, 2));
}
