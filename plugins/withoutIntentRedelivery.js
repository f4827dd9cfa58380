const { withMainActivity } = require("expo/config-plugins");

const SUPER_CALL = "super.onCreate(";
const INTENT_RESET = `val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }
    `;

function addIntentReset(source) {
  if (source.includes(INTENT_RESET)) return source;
  if (!source.includes(SUPER_CALL))
    throw new Error(`MainActivity does not contain "${SUPER_CALL}"`);
  return source.replace(SUPER_CALL, INTENT_RESET + SUPER_CALL);
}

/**
 * Android recreates an activity with its original intent, which would repeat a
 * share, a link or a quick action. JavaScript cannot read the intent's flags, so
 * MainActivity resets a redelivered intent before any library reads it.
 */
module.exports = function withoutIntentRedelivery(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addIntentReset(
      modConfig.modResults.contents,
    );
    return modConfig;
  });
};
