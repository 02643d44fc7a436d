import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "tests/support/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 3,
    // Each file has its own server and database. Sharing the module cache halves the CPU time.
    isolate: false,
    expect: { poll: { timeout: 20_000 } },
  },
});
