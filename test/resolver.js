const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// Gesture handler's jestSetup mocks its source files, not its compiled ones.
function selectGestureHandlerSource(manifest) {
  return manifest.name === "react-native-gesture-handler"
    ? { ...manifest, main: manifest["react-native"] }
    : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNative(workletsRequest, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectGestureHandlerSource,
      }),
  });
};
