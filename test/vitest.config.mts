import "./support/environment";

import path from "node:path";

import { defineConfig } from "vitest/config";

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
          setupFiles: "support/integrationSetup.ts",
        },
      },
    ],
  },
});
