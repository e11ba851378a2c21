import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { RecoveryPrompt } from "@/components/recovery/RecoveryPrompt";
import { NavigationTheme } from "@/components/root/NavigationTheme";
import { useWriteFailureToast } from "@/hooks/useWriteFailureToast";
import { useSettings } from "@/store/settingsStore";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const isOnboarded = useSettings((settings) => settings.disclaimerAccepted);
  useWriteFailureToast();

  // A route that is missing from the first group could be opened by a link before onboarding.
  return (
    <SafeAreaProvider>
      <NavigationTheme>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded} redirectTo="onboarding">
            <Stack.Screen name="(tabs)" />
            <Stack.Screen dangerouslySingular name="setup" />
            <Stack.Screen
              dangerouslySingular
              name="live"
              options={{ animation: "slide_from_bottom" }}
            />
            <Stack.Screen dangerouslySingular name="sample" />
            <Stack.Screen name="calm" />
            <Stack.Screen name="flight/[id]" />
            <Stack.Screen name="note/[id]" />
            <Stack.Screen name="about" />
            <Stack.Screen name="disclaimer" />
            <Stack.Screen name="privacy" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded} redirectTo="(tabs)">
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        {isOnboarded ? <RecoveryPrompt /> : null}
      </NavigationTheme>
    </SafeAreaProvider>
  );
}
