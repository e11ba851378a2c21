import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { FailureScreen } from "@/components/root/FailureScreen";
import { useLaunch } from "@/hooks/useLaunch";
import { useActiveColorScheme, usePalette } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";

const routeContext = require.context("../../app");

/** Keeps the splash screen up until settings, fonts and the database are ready. */
export function LaunchGate(): ReactNode {
  const launch = useLaunch();
  if (launch.status === "loading") {
    return null;
  }
  return (
    <>
      <SystemChrome />
      {launch.status === "failed" ? (
        <FailureScreen
          error={launch.error}
          message={translate("root.storageFailure.message")}
          onRetry={launch.retry}
          title={translate("root.storageFailure.title")}
        />
      ) : (
        <ExpoRoot context={routeContext} />
      )}
    </>
  );
}

/** Matches the parts that the operating system draws to the theme, and reveals the app. */
function SystemChrome(): ReactNode {
  const { setNativeTheme } = useServices();
  const theme = useSettings((settings) => settings.theme);
  const colorScheme = useActiveColorScheme();
  const { background } = usePalette();

  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);
  useEffect(() => hideSplashScreen(), []);

  return <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />;
}
