const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutFirebaseMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application["meta-data"] = application["meta-data"].filter(
      (entry) => !entry.$["android:name"].startsWith("com.google.firebase."),
    );
    return modConfig;
  });
}

/**
 * Removes the push configuration that expo-notifications adds. Mods run in
 * reverse order, so app.json lists this plugin before "expo-notifications".
 */
module.exports = function withoutPushConfiguration(config) {
  return withoutFirebaseMetadata(withoutPushEntitlement(config));
};
