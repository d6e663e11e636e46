import "./support/environment";

import path from "node:path";

import { RUNTIME_DIRECTORY } from "@hatchport/dev/stack/settings";
import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from "./support/chromium";
import { APP_URL } from "./support/webApp";

export default defineConfig({
  testDir: "e2e",
  tsconfig: "../tsconfig.json",
  globalSetup: "./e2e/globalSetup.ts",
  outputDir: path.join(RUNTIME_DIRECTORY, "playwright"),
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    launchOptions: LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
