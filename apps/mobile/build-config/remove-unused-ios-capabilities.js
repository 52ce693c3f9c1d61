const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement. The app posts only local notifications. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager always adds the `fetch` mode. The location task needs only `location`. */
function removeBackgroundFetchMode(config) {
  const infoPlist = config.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function removeUnusedIosCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeBackgroundFetchMode);
};
