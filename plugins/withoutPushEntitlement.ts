import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes `aps-environment`: expo-notifications always adds it, and local alerts do not use it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
