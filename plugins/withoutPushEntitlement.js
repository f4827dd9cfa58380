const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds. Mods run in reverse
 * order, so app.json lists this plugin before "expo-notifications".
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
