import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ColorSchemeContext } from "@/hooks/usePalette";
import { useSettings } from "@/store/settingsStore";

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ColorSchemeContext value={theme === "system" ? systemScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
}
