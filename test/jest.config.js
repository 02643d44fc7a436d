import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "jest-expo",
  "standard-navigation",
  "@shopify/flash-list",
  "supercluster",
  "kdbush",
  "color",
  "suncalc",
  "geolib",
  "@hookform",
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ["babel-preset-expo"],
    plugins: ["dynamic-import-node"],
    caller: { name: "metro", bundler: "metro", platform },
  };
  return {
    ...preset,
    rootDir: "..",
    roots: ["<rootDir>/app/src", "<rootDir>/test/screens"],
    // Logic that knows no platform runs once.
    testMatch: ["**/test/screens/*.test.tsx", ...(platform === "ios" ? ["**/__tests__/*.test.ts?(x)"] : [])],
    transform: { ...preset.transform, "\\.[jt]sx?$": ["babel-jest", babel] },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED.join("|")}))`,
      "node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/screens/support/native-doubles.tsx"],
  };
}

export default { projects: [project("ios"), project("android")], testTimeout: 120_000, maxWorkers: 2 };
