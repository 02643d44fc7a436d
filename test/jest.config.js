import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

// Patterns for the files in node_modules that are not CommonJS. Babel dominates a cold run, so keep this list short.
const UNTRANSPILED_PACKAGES = [
  "react-native/(?!Libraries/Renderer/implementations)",
  "@react-native/(assets-registry|jest-preset|js-polyfills|virtualized-lists)",
  "react-native-qrcode-svg",
  "react-native-(safe-area-context|keyboard-controller)/jest",
  "@react-navigation",
  "@?expo(?!/virtual/streams)",
  "standard-navigation",
  "supercluster",
  "kdbush",
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    // The only user of worklets is react-native-keyboard-controller, which is mocked.
    presets: [["babel-preset-expo", { reanimated: false, worklets: false }]],
    plugins: ["dynamic-import-node"],
    caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
  };
  return {
    ...preset,
    rootDir: "..",
    roots: ["<rootDir>/app/src", "<rootDir>/test/screens", "<rootDir>/test/memory-api"],
    // Platform-independent unit tests run under one preset only.
    testMatch: ["**/test/screens/*.test.tsx", ...(platform === "ios" ? ["**/__tests__/*.test.ts?(x)"] : [])],
    transform: { ...preset.transform, "\\.[jt]sx?$": ["babel-jest", babelOptions] },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
    setupFilesAfterEnv: [
      "<rootDir>/test/screens/support/hermes-globals.ts",
      "<rootDir>/test/screens/support/system-mocks.ts",
      "<rootDir>/test/screens/support/media-mocks.tsx",
    ],
  };
}

export default { projects: [createProject("ios"), createProject("android")], testTimeout: 120_000, maxWorkers: 2 };
