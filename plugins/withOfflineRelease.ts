import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

// A development build needs INTERNET to reach Metro and SYSTEM_ALERT_WINDOW for its overlays.
// `android.blockedPermissions` would remove them from every build type.
const DEVELOPMENT_PERMISSIONS = ["INTERNET", "SYSTEM_ALERT_WINDOW"];

/** Writes a release manifest, which outranks the main manifest and those of the libraries. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        `${platformProjectRoot}/app/src/release/AndroidManifest.xml`,
        {
          manifest: {
            $: {
              "xmlns:android": "http://schemas.android.com/apk/res/android",
              "xmlns:tools": "http://schemas.android.com/tools",
            },
            "uses-permission": DEVELOPMENT_PERMISSIONS.map((name) => ({
              $: { "android:name": `android.permission.${name}`, "tools:node": "remove" },
            })),
            queries: [],
          },
        }
      );
      return modConfig;
    },
  ]);

export default withOfflineRelease;
