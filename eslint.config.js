const expoConfig = require("eslint-config-expo/flat");
const prettierRecommended = require("eslint-plugin-prettier/recommended");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/__tests__/**/*.js", "test/**/*.js"];

// The directories of src/, outermost first. Each may import only the later ones.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "theme",
  "stores",
  "workflows",
  "presentation",
  "database",
  "domain",
  "utils",
];

const ALLOWED_IMPORTS = {
  ...Object.fromEntries(
    LAYERS.map((layer, index) => [layer, LAYERS.slice(index)]),
  ),
  services: ["services", "domain", "utils"],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: allowedLayers.map((name) => `./${name}`),
    message: `src/${layer} may import only: ${allowedLayers.join(", ")}.`,
  })),
  {
    target: "./App.js",
    from: "./src/services",
    message: "App receives its services through the services prop.",
  },
  {
    target: ["./src", "./App.js", "./index.js"],
    from: ["./dev", "./test"],
    message: "Production code must not import dev/ or test/.",
  },
];

module.exports = defineConfig([
  {
    ignores: [
      "**/dist/",
      "**/.expo/",
      "android/",
      "ios/",
      "coverage/",
      "playwright-report/",
      "dev/public/sqlite/",
    ],
  },
  expoConfig,
  prettierRecommended,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    // Parsing every dependency for its exports takes most of the lint time.
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // The app is not built with React Compiler. These rules report only
      // what the compiler would skip; its correctness rules stay enabled.
      "react-hooks/incompatible-library": "off",
      "react-hooks/preserve-manual-memoization": "off",
      "react-hooks/unsupported-syntax": "off",
      // Apostrophes and quotes need no escaping in a native <Text>.
      "react/no-unescaped-entities": ["error", { forbid: [">", "}"] }],
    },
  },
  {
    files: ["src/**/*.js", "App.js", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ImportSpecifier[imported.name=/^(startTransition|useTransition|useDeferredValue)$/]",
          message:
            "FlashList stores its data while rendering, and throws after an interrupted render.",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: importZones },
      ],
    },
  },
  {
    files: ["src/domain/**/*.js"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...["setTimeout", "setInterval", "performance", "fetch"].map(
          (name) => ({
            name,
            message: "src/domain is pure: no clock, timer or I/O.",
          }),
        ),
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "Date",
          property: "now",
          message: "Take the time as a parameter.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "/(createYielder|createSerialRunner|withTimeout)$",
              message: "src/domain is pure: no clock, timer or I/O.",
            },
            {
              regex: "^(@?react|@?expo|zustand)",
              message: "src/domain is pure: no React, React Native or Expo.",
            },
          ],
        },
      ],
    },
  },
  {
    // scripts/copySqliteWasm.js creates ./sqlite/, so a fresh clone lacks it.
    files: ["dev/public/sqliteWorker.js"],
    rules: { "import/no-unresolved": ["error", { ignore: ["^\\./sqlite/"] }] },
  },
  {
    files: ["e2e/**/*.js"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          property: "waitForTimeout",
          message: "Wait for a condition, or advance page.clock.",
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      "**/*.config.js",
      "benchmarks/**/*.js",
      "e2e/**/*.js",
      "scripts/**/*.js",
    ],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
]);
