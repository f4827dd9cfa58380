// Tests in these directories need no React Native, so they run once, in Node.
const NODE_DIRECTORIES = [
  "src/database",
  "src/domain",
  "src/services/sync",
  "src/workflows",
  "src/presentation",
  "src/utils",
  "dev/sampleData",
  "dev/sqlite",
  "benchmarks",
  "scripts",
].map((directory) => `<rootDir>/${directory}/`);

// Prefixes of the packages that ship untranspiled code or worklets.
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "expo",
  "react-native",
  "standard-navigation",
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "<rootDir>/test/resolver.js",
    testMatch: ["<rootDir>/**/*.test.js"],
    testPathIgnorePatterns: ["/node_modules/", ...NODE_DIRECTORIES],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup.js",
      "<rootDir>/test/setupReactNative.js",
    ],
  };
}

module.exports = {
  // The first render in a file includes transforming React Native's modules.
  testTimeout: 60_000,
  maxWorkers: "100%",
  // Node keeps about 20 MB of compiled scripts for each whole-app test file. A worker
  // of several GB takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: "512MB",
  projects: [
    {
      displayName: "node",
      // Jest does not resolve this subpath from the package's export patterns.
      moduleNameMapper: {
        "^chrono-node/en$": require.resolve("chrono-node/en"),
      },
      testMatch: NODE_DIRECTORIES.map(
        (directory) => `${directory}**/*.test.js`,
      ),
      setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
