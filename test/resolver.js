const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// These resolve to their source, as in Metro. Gesture handler's jestSetup mocks
// source files, and the bottom sheet's compiled worklets capture whole modules.
const SOURCE_PACKAGES = [
  "@gorhom/bottom-sheet",
  "react-native-gesture-handler",
];

function selectSourceEntry(request, manifest) {
  const isSourcePackage = SOURCE_PACKAGES.some((name) =>
    request.startsWith(name),
  );
  return isSourcePackage && manifest["react-native"]
    ? { ...manifest, main: manifest["react-native"] }
    : manifest;
}

// Under React Native's export conditions these resolve to untransformed ES modules.
const COMMONJS_MODULES = ["chrono-node/en", "uuid"];

module.exports = function resolveModule(request, options) {
  if (COMMONJS_MODULES.includes(request))
    return require.resolve(request, { paths: [options.basedir] });
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNative(workletsRequest, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: (manifest) => selectSourceEntry(request, manifest),
      }),
  });
};
