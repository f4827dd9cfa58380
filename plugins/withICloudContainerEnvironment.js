const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * An ad hoc build fails without this entitlement, and the automatically applied
 * plugin of expo-document-picker deletes it from `ios.entitlements`. That plugin
 * must stay unlisted in app.json, so that its mod runs before this one.
 */
module.exports = function withICloudContainerEnvironment(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults["com.apple.developer.icloud-container-environment"] =
      "Production";
    return modConfig;
  });
};
