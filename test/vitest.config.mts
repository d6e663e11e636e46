import "./support/environment";

import path from "node:path";

import { defineConfig } from "vitest/config";

const EMULATOR_OPTIONS = {
  setupFiles: "support/integrationSetup.ts",
  // Unlike production, the emulator never redelivers a trigger that it has dropped.
  retry: process.env.CI ? 2 : 0,
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: "../node_modules/.cache/vitest",
  resolve: { alias: { "@": path.join(import.meta.dirname, "../mobile") } },
  test: {
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    teardownTimeout: 60_000,
    expect: { poll: { timeout: 45_000, interval: 100 } },
    projects: [
      { extends: true, test: { name: "unit", include: ["unit/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "integration",
          include: ["{rules,integration,contracts}/**/*.test.ts"],
          globalSetup: "support/backend.ts",
          ...EMULATOR_OPTIONS,
        },
      },
      // The soak crashes the functions, which drops the triggers of any test that shares its emulators.
      {
        extends: true,
        test: {
          name: "soak",
          include: ["soak/*.test.ts"],
          globalSetup: "soak/backend.ts",
          ...EMULATOR_OPTIONS,
        },
      },
    ],
  },
});
