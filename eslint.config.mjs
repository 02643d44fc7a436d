import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const TESTS = ["**/__tests__/**", "backend/tests/**", "test/browser/**", "test/native/**", "test/screens/**"];
const STAND_INS = {
  regex: "^(@waidkreis/|(\\.\\./)+)(dev|test)(/|$)",
  message: "Shipped code gets stand-ins handed in.",
};

function restrict(files, ...patterns) {
  return {
    files: [`${files}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [STAND_INS, ...patterns] }] },
  };
}

/** Imports run down the list of layers. Only types may be imported from further up. */
function layered(root, layers, foreign) {
  const lower = layers.slice(1).map((layer, index) =>
    restrict(`${root}/${layer}`, foreign, {
      regex: `^(\\.\\./)+(${layers.slice(0, index + 1).join("|")})/`,
      allowTypeImports: true,
      message: "Imports run down the layers. Hand it in from above.",
    }),
  );
  return [restrict(root, foreign), ...lower];
}

const NOT_BACKEND = { regex: "^(@waidkreis/|(\\.\\./)+)backend", message: "App and backend share only the contracts." };
const NOT_APP = { ...NOT_BACKEND, regex: "^(@waidkreis/|(\\.\\./)+)app/" };
const THROUGH_HOOKS = {
  regex: "^(\\.\\./)+(navigation/|api/client)",
  allowTypeImports: true,
  message: "Components reach the server and the navigator through hooks.",
};

const MISSING_IN_HERMES = [
  "toSorted",
  "groupBy",
  "fromAsync",
  "DisplayNames",
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/", "data/"]),
  // Expo's config does not match .mts files.
  expo.map((entry) => (entry.files?.includes("**/*.ts") ? { ...entry, files: [...entry.files, "**/*.mts"] } : entry)),
  {
    rules: {
      // The type checker finds these faults, and far faster.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "max-lines": ["error", 300] },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["app/src/**", "contracts/src/**"].map((directory) => `${directory}/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((property) => ({ property, message: "Hermes does not implement this built-in." })),
      ],
    },
  },
  restrict("contracts/src", {
    regex: "^(node:|react|@waidkreis/)",
    message: "The contracts know neither Node nor React.",
  }),
  layered("backend/src", ["api", "core", "infrastructure"], NOT_APP),
  layered(
    "app/src",
    ["navigation", "components", "hooks", "atoms", "services", "api", "{constants,i18n,utils}"],
    NOT_BACKEND,
  ),
  restrict("app/src/components", NOT_BACKEND, THROUGH_HOOKS),
]);
