import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { SEED_PASSWORD } from "@hatchport/dev/seed/traders";
import { ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";
import { expect, test } from "@playwright/test";

const BUNDLE_DIRECTORIES = {
  web: "mobile/dist/_expo/static/js/web",
  android: "mobile/dist/_expo/static/js/android",
  ios: "mobile/dist/_expo/static/js/ios",
  functions: "functions/dist",
};
const MAX_BUNDLE_BYTES = { web: 5_400_000, android: 9_000_000, ios: 9_000_000 };
const CODE_FILE = /\.(js|hbc)$/;

function listBundleFiles(target, pattern) {
  const directory = path.join(ROOT_DIRECTORY, BUNDLE_DIRECTORIES[target]);
  return readdirSync(directory)
    .filter((name) => pattern.test(name))
    .map((name) => path.join(directory, name));
}

for (const target of Object.keys(BUNDLE_DIRECTORIES)) {
  test(`the ${target} bundle has no module from dev/ or test/`, () => {
    const ownSources = listBundleFiles(target, /\.map$/)
      .flatMap((file) => JSON.parse(readFileSync(file, "utf8")).sources)
      .filter((source) => !source.includes("node_modules"));

    expect(ownSources).toContainEqual(expect.stringContaining("domain/chat/"));
    expect(ownSources.filter((source) => /^[./]*(dev|test)\//.test(source))).toEqual([]);
  });

  test(`the ${target} bundle has no test login`, () => {
    const files = listBundleFiles(target, CODE_FILE);

    expect(files).not.toEqual([]);
    expect(files.filter((file) => readFileSync(file).includes(SEED_PASSWORD))).toEqual([]);
  });
}

for (const [target, maxBytes] of Object.entries(MAX_BUNDLE_BYTES)) {
  test(`the ${target} bundle is at most ${maxBytes} bytes`, () => {
    const byteCount = listBundleFiles(target, CODE_FILE).reduce((sum, file) => sum + statSync(file).size, 0);

    expect(byteCount).toBeLessThanOrEqual(maxBytes);
  });
}

test("the built functions install and load outside the checkout", () => {
  const cwd = mkdtempSync(path.join(tmpdir(), "hatchport-functions-"));
  try {
    cpSync(path.join(ROOT_DIRECTORY, BUNDLE_DIRECTORIES.functions), cwd, { recursive: true });
    execFileSync("npm", ["install", "--loglevel=error"], { cwd });

    const exportedNames = execFileSync(process.execPath, ["--print", "Object.keys(require('./')).join()"], {
      cwd,
    });

    expect(exportedNames.toString().trim().split(",")).toEqual(
      expect.arrayContaining(["onMessageCreated", "runDealCommand"]),
    );
  } finally {
    rmSync(cwd, { recursive: true });
  }
});
