import { generateSW } from "workbox-build";

// Keeps every file of the build, so that each screen opens offline, visited or not.
await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*"],
  // The default would leave out the fonts, whose paths hold "node_modules".
  globIgnores: ["metadata.json"],
  dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
  maximumFileSizeToCacheInBytes: 20_000_000,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
  swDest: "dist/service-worker.js",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
