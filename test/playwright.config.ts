import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { chromiumOptions } from "./support/chromium";

// Each worker runs a backend with its own pool, and PostgreSQL allows 100 connections by default.
const MAX_WORKERS = 5;

export default defineConfig({
  projects: [
    // One worker, so that the demo group is seeded once. It has the most work and therefore starts first.
    { name: "demo", testDir: "browser/demo", workers: 1 },
    { name: "flows", testDir: "browser", testIgnore: "**/browser/demo/*", fullyParallel: true },
  ],
  // The extra worker uses the CPU while others wait for timers.
  workers: Math.min(availableParallelism() + 1, MAX_WORKERS),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    // Most pages live for seconds, so V8's optimizing compilers cost more CPU time than they save.
    launchOptions: chromiumOptions(["--js-flags=--no-maglev --no-turbofan"]),
    actionTimeout: 20_000,
    // The test build is not precompressed, so @fastify/compress would gzip the bundle on every page load.
    extraHTTPHeaders: { "x-no-compression": "1" },
  },
});
