import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

// Patterns for the files in node_modules that are not CommonJS.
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

/** SWC takes precedence over the preset's Babel, which adds 40 s per platform to an uncached run. */
function createTransformer(platform, parser) {
  const transform = {
    react: { runtime: "automatic" },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  return ["@swc/jest", { jsc: { parser, transform } }];
}

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: "..",
    roots: ["<rootDir>/app/src", "<rootDir>/test/screens", "<rootDir>/test/memory-api"],
    // Platform-independent tests run under one preset only.
    testMatch: [
      `**/test/screens/*.test?(.${platform}).tsx`,
      ...(platform === "ios" ? ["**/__tests__/*.test.ts?(x)"] : []),
    ],
    transform: {
      "\\.ts$": createTransformer(platform, { syntax: "typescript" }),
      "\\.tsx$": createTransformer(platform, { syntax: "typescript", tsx: true }),
      "\\.jsx?$": createTransformer(platform, { syntax: "flow", all: true, jsx: true, enums: true, components: true }),
      ...preset.transform,
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
    setupFilesAfterEnv: [
      "<rootDir>/test/screens/support/hermes-globals.ts",
      "<rootDir>/test/screens/support/system-mocks.ts",
      "<rootDir>/test/screens/support/media-mocks.tsx",
    ],
  };
}

export default { projects: [createProject("ios"), createProject("android")], testTimeout: 120_000, maxWorkers: 2 };
