import { defineConfig } from "@playwright/test";

import browserTestConfig from "../playwright.config";

/** Checks the output of `npm run build`, and the production entries. */
export default defineConfig({
  ...browserTestConfig,
  testDir: ".",
  tsconfig: "../../tsconfig.json",
  globalSetup: undefined,
});
