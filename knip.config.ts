import type { KnipConfig } from "knip";
import appManifest from "./app/package.json" with { type: "json" };

// `dev` and `test` must resolve the same copies as the app, so they do not list these again.
const APP_DEPENDENCIES = Object.keys(appManifest.dependencies);

export default {
  include: ["cycles"],
  rules: { cycles: "error" },
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreIssues: {
    // These modules are imported from a directory listing.
    "backend/tests/examples/*": ["exports"],
    // `mediaKey` is an alias of `id`.
    "contracts/src/schemas/common.ts": ["duplicates"],
  },
  workspaces: {
    app: {
      entry: ["src/**/*.web.{ts,tsx}", "src/**/__tests__/*"],
      // expo-font imports expo-asset without declaring it. @vis.gl/react-google-maps provides the google.maps types.
      ignoreDependencies: ["expo-asset", "google.maps"],
    },
    backend: { entry: ["src/infrastructure/pdf/pdf-worker.js", "tests/examples/*"], includeEntryExports: true },
    contracts: { includeEntryExports: true },
    dev: { entry: ["server/import-worker.js"], includeEntryExports: true, ignoreDependencies: APP_DEPENDENCIES },
    test: {
      entry: ["bench/*.ts", "native/*.test.ts", "*/__tests__/*", "screens/*.tsx", "tour/features/*.ts"],
      // expo provides expo-modules-core. abort-controller is React Native's own polyfill.
      ignoreDependencies: [...APP_DEPENDENCIES, "abort-controller", "expo-modules-core"],
    },
  },
} satisfies KnipConfig;
