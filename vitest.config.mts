import { defineConfig } from "vitest/config";

// The projects share one worker pool and start in name order, so the short ones run beside the last backend tests.
export default defineConfig({
  test: {
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: "backend",
          root: "backend",
          globalSetup: "tests/support/global-setup.ts",
          testTimeout: 60_000,
          hookTimeout: 60_000,
          // Each file has its own server and database. Sharing the module cache halves the CPU time.
          isolate: false,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      { test: { name: "contracts", root: "contracts" } },
      { test: { name: "native", root: "test/native" } },
    ],
  },
});
