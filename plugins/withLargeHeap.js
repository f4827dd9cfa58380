const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * react-native-share holds about six copies of an exported file in the Java
 * heap, which exceeds Android's default limit for a large backup.
 */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:largeHeap"] = "true";
    return modConfig;
  });
};
