const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * The canvas and the energy slider compare touch coordinates with `left`, which
 * a right-to-left layout mirrors. expo-localization's `supportsRTL` applies only
 * once its module is created; this attribute applies from the first frame.
 */
module.exports = function withoutRtlLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:supportsRtl"] = "false";
    return modConfig;
  });
};
