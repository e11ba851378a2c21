import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { NavigationTheme } from "@/components/root/NavigationTheme";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  return (
    <SafeAreaProvider>
      <NavigationTheme>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </NavigationTheme>
    </SafeAreaProvider>
  );
}
