const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes what the plugins of expo-notifications, expo-widgets and expo-task-manager add unconditionally: push,
 * Live Activities and background fetch. Mods run in reverse order, so this plugin must be listed first.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return mod;
  });
};
