import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { NavigationTheme } from "@/components/root/NavigationTheme";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  return (
    <NavigationTheme>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </NavigationTheme>
  );
}
