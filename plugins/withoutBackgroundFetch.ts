import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/** expo-task-manager always declares the `fetch` background mode, which the app does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const plist = modConfig.modResults;
    if (Array.isArray(plist.UIBackgroundModes)) {
      plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    }
    return modConfig;
  });

export default withoutBackgroundFetch;
